import type { ReactNode } from "react";

import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { useTranslation } from "@/hooks/use-translation";
import { isNetworkError } from "@/lib/api-error";

type Props = {
  error: unknown;
  onRetry: () => void;
  isRetrying?: boolean;
  /** Replaces the general text when the API cannot be reached. */
  offlineMessage?: string;
};

/** Fills a view whose data failed to load, offline included. */
export function ErrorState({
  error,
  onRetry,
  isRetrying,
  offlineMessage,
}: Props): ReactNode {
  const { translate, translateError } = useTranslation();
  const isOffline = isNetworkError(error);
  return (
    <EmptyState
      illustration={isOffline ? "cloud-offline-outline" : "alert-circle-outline"}
      title={translate(isOffline ? "common.offlineTitle" : "common.errorTitle")}
      message={isOffline && offlineMessage ? offlineMessage : translateError(error)}
    >
      <Button
        label={translate("common.tryAgain")}
        isLoading={isRetrying}
        onPress={onRetry}
      />
    </EmptyState>
  );
}
