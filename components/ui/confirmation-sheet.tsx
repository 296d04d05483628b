import type { ReactNode } from "react";

import { Button } from "@/components/ui/button";
import { ErrorNotice } from "@/components/ui/notice";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { useTranslation } from "@/hooks/use-translation";

type ConfirmationProps = {
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  error?: unknown;
  onConfirm: () => void;
  onCancel: () => void;
  children?: ReactNode;
};

/** The body of a confirmation, for use as a step inside an open sheet. */
export function Confirmation({
  message,
  confirmLabel,
  isDestructive = false,
  isLoading,
  error,
  onConfirm,
  onCancel,
  children,
}: ConfirmationProps): ReactNode {
  const { translate } = useTranslation();
  return (
    <>
      <Text color="muted-foreground">{message}</Text>
      {children}
      <ErrorNotice error={error} />
      <Button
        label={confirmLabel}
        variant={isDestructive ? "destructive" : "primary"}
        isLoading={isLoading}
        onPress={onConfirm}
      />
      <Button label={translate("common.cancel")} variant="secondary" onPress={onCancel} />
    </>
  );
}

export function ConfirmationSheet({
  title,
  ...confirmationProps
}: ConfirmationProps & { title: string }): ReactNode {
  return (
    <Sheet title={title} onClose={confirmationProps.onCancel}>
      <Confirmation {...confirmationProps} />
    </Sheet>
  );
}
