import { useRouter } from "expo-router";
import { useState, type ReactNode } from "react";
import { View } from "react-native";

import { DisplayNameSheet } from "@/components/settings/display-name-sheet";
import { Avatar } from "@/components/ui/avatar";
import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { Row, RowGroup } from "@/components/ui/row";
import { Text } from "@/components/ui/text";
import { useCurrentUser } from "@/hooks/use-current-user";
import { useIsSingleColumn } from "@/hooks/use-text-scale";
import { useTranslation } from "@/hooks/use-translation";
import { formatEmail } from "@/lib/account-inputs";
import { isolateText } from "@/lib/bidi";

export function ProfileSection(): ReactNode {
  const { translate } = useTranslation();
  const router = useRouter();
  const user = useCurrentUser();
  const hasRoomForAvatar = !useIsSingleColumn();
  const [isEditingName, setIsEditingName] = useState(false);
  return (
    <>
      <RowGroup>
        <View accessible className="flex-row items-center gap-3 p-4">
          {hasRoomForAvatar && (
            <Avatar userId={user.id} displayName={user.display_name} size={56} />
          )}
          <View className="flex-1">
            <Text variant="heading">{isolateText(user.display_name)}</Text>
            <Text variant="caption" color="muted-foreground">
              {formatEmail(user.email)}
            </Text>
          </View>
        </View>
        <Row
          icon="pencil"
          label={translate("settings.changeName")}
          onPress={() => setIsEditingName(true)}
        />
      </RowGroup>
      {!user.is_email_verified && (
        <Notice
          kind="warning"
          icon="mail-unread"
          message={translate("settings.unverifiedEmail")}
        >
          <Button
            label={translate("settings.confirmEmail")}
            variant="secondary"
            isCompact
            onPress={() => router.navigate("/account/confirm-email")}
          />
        </Notice>
      )}
      {isEditingName && <DisplayNameSheet onClose={() => setIsEditingName(false)} />}
    </>
  );
}
