import { memo, type ReactNode } from "react";
import { View } from "react-native";

import { PersonCard } from "@/components/friends/person";
import { Button } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useTranslation } from "@/hooks/use-translation";
import { getErrorCode } from "@/lib/api-error";
import { playSuccessHaptic } from "@/services/haptics";
import { useSendCheerMutation } from "@/store/api/friends";
import type { Friend } from "@/store/api/generated";

type Props = { friend: Friend; onSelect: (friend: Friend) => void };

export const FriendCard = memo(function FriendCard({
  friend,
  onSelect,
}: Props): ReactNode {
  const { translate } = useTranslation();
  const [sendCheer, { error, isSuccess }] = useSendCheerMutation();
  const { can_cheer: canCheer, current_streak: streak, weekly_points: points } = friend;
  const cheerLabel = translate(
    canCheer ? "friends.cheer.sendLabel" : "friends.cheer.sentLabel",
    { name: friend.display_name },
  );
  useAnnouncement(isSuccess && !canCheer ? cheerLabel : null);

  function handleCheer(): void {
    playSuccessHaptic();
    void sendCheer(friend.user_id);
  }

  return (
    <PersonCard
      user={friend}
      detail={translate("friends.list.summary", {
        streak: translate("common.streak", { count: streak }),
        points: translate("common.points", { count: points }),
      })}
      onPress={() => onSelect(friend)}
      error={getErrorCode(error) === "already_cheered" ? null : error}
      action={
        <Button
          label={translate(canCheer ? "friends.cheer.send" : "friends.cheer.sent")}
          accessibilityLabel={cheerLabel}
          icon={canCheer ? "sparkles" : "checkmark"}
          variant="tinted"
          isCompact
          isDisabled={!canCheer}
          onPress={handleCheer}
        />
      }
    >
      <View className="flex-row items-center gap-1">
        <Icon name="flame" size={15} color={streak > 0 ? "flame" : "outline"} />
        <Text variant="caption" color="muted-foreground" className="flex-1">
          {[
            translate("common.days", { count: streak }),
            translate("common.pointsShort", { count: points }),
          ]
            // A narrow row breaks between the two figures, never inside one.
            .map((figure) => figure.replaceAll(" ", "\u00a0"))
            .join("\u00a0· ")}
        </Text>
      </View>
    </PersonCard>
  );
});
