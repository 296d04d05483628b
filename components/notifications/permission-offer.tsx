import type { ReactNode } from "react";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { useAppDispatch, useAppSelector } from "@/hooks/redux";
import { useCurrentUser } from "@/hooks/use-current-user";
import { usePushPermission } from "@/hooks/use-push-permission";
import { useTranslation } from "@/hooks/use-translation";
import { permissionOffered } from "@/store/slices/notifications";

/** Asks once on a phone where the account signed in without passing the Topic Picker. */
export function PermissionOffer(): ReactNode {
  const { translate } = useTranslation();
  const dispatch = useAppDispatch();
  const user = useCurrentUser();
  const { status, requestPermission } = usePushPermission();
  const wasOffered = useAppSelector((state) => state.notifications.wasPermissionOffered);
  if (!user.reminder_enabled || status !== "undetermined" || wasOffered) {
    return null;
  }
  return (
    <Card className="gap-2">
      <Text>{translate("reminders.prompt.message")}</Text>
      <Button
        label={translate("reminders.prompt.allow")}
        variant="tinted"
        isCompact
        onPress={requestPermission}
      />
      <Button
        label={translate("reminders.prompt.dismiss")}
        variant="link"
        onPress={() => dispatch(permissionOffered())}
      />
    </Card>
  );
}
