import type { ReactNode } from "react";

import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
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
    <Notice icon="notifications" message={translate("reminders.prompt.message")}>
      <Button
        label={translate("reminders.prompt.allow")}
        variant="secondary"
        isCompact
        onPress={requestPermission}
      />
      <Button
        label={translate("reminders.prompt.dismiss")}
        variant="link"
        onPress={() => dispatch(permissionOffered())}
      />
    </Notice>
  );
}
