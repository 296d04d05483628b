import type { ReactNode } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { IconTile } from "@/components/ui/icon-tile";
import { Text } from "@/components/ui/text";
import { useAppDispatch, useAppSelector } from "@/hooks/redux";
import { useCurrentUser } from "@/hooks/use-current-user";
import { usePushPermission } from "@/hooks/use-push-permission";
import { useIsSingleColumn } from "@/hooks/use-text-scale";
import { useTranslation } from "@/hooks/use-translation";
import { permissionOffered } from "@/store/slices/notifications";

/** Asks once on a phone where the account signed in without passing the Topic Picker. */
export function PermissionOffer(): ReactNode {
  const { translate } = useTranslation();
  const dispatch = useAppDispatch();
  const isSingleColumn = useIsSingleColumn();
  const user = useCurrentUser();
  const { status, requestPermission } = usePushPermission();
  const wasOffered = useAppSelector((state) => state.notifications.wasPermissionOffered);
  if (!user.reminder_enabled || status !== "undetermined" || wasOffered) {
    return null;
  }
  return (
    <Card className="gap-2 pb-2">
      <View className="flex-row items-center gap-3 pb-1">
        {!isSingleColumn && <IconTile icon="notifications" />}
        <Text className="flex-1">{translate("reminders.prompt.message")}</Text>
      </View>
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
