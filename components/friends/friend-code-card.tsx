import { useState, type ReactNode } from "react";
import { Share, View } from "react-native";

import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { Text } from "@/components/ui/text";
import { useCurrentUser } from "@/hooks/use-current-user";
import { useTranslation } from "@/hooks/use-translation";
import { formatFriendCode } from "@/lib/friend-code";
import { useListFriendsQuery } from "@/store/api/friends";

/** The user's own code, with the button that shares it as an invitation. */
export function FriendCodeCard(): ReactNode {
  const { translate } = useTranslation();
  const { friend_code: friendCode } = useCurrentUser();
  const invitationUrl = useListFriendsQuery().data?.invitation_url;
  const [hasShareFailed, setHasShareFailed] = useState(false);

  async function shareInvitation(url: string): Promise<void> {
    // Android ignores Share's `url` option, so the link is part of the message.
    const message = translate("friends.code.invitation", { url, code: friendCode });
    try {
      await Share.share({ message });
      setHasShareFailed(false);
    } catch {
      setHasShareFailed(true);
    }
  }

  return (
    <View className="gap-3 rounded-card bg-primary-tint p-4">
      <View>
        <Text variant="caption" color="muted-foreground">
          {translate("friends.code.title")}
        </Text>
        <Text
          variant="heading"
          color="primary"
          selectable
          accessibilityLabel={[...friendCode].join(" ")}
          style={{ letterSpacing: 2 }}
        >
          {formatFriendCode(friendCode)}
        </Text>
      </View>
      {invitationUrl !== undefined && (
        <Button
          label={translate("friends.code.share")}
          icon="share-outline"
          variant="secondary"
          isCompact
          onPress={() => shareInvitation(invitationUrl)}
        />
      )}
      {hasShareFailed && (
        <Notice kind="error" message={translate("friends.code.shareFailed")} />
      )}
    </View>
  );
}
