import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useIsSingleColumn } from "@/hooks/use-text-scale";
import { useTranslation } from "@/hooks/use-translation";
import { isolateText } from "@/lib/bidi";
import {
  useGetFriendActivityQuery,
  useMarkCheersSeenMutation,
} from "@/store/api/friends";

/** Shows the friends' cheers until the user closes them. */
export function ReceivedCheers(): ReactNode {
  const { translate } = useTranslation();
  const hasRoomForIcon = !useIsSingleColumn();
  const { data: activity } = useGetFriendActivityQuery();
  const [markCheersSeen] = useMarkCheersSeenMutation();
  const [newestCheer, ...olderCheers] = activity?.unseen_cheers ?? [];
  if (!newestCheer) {
    return null;
  }
  const name = isolateText(newestCheer.display_name);
  return (
    <View className="flex-row items-center gap-3 rounded-card bg-streak-tint py-2 pe-1 ps-4">
      {hasRoomForIcon && <Icon name="sparkles" size={24} color="streak" />}
      <Text weight="medium" className="flex-1 py-1">
        {olderCheers.length === 0
          ? translate("friends.cheer.received", { name })
          : translate("friends.cheer.receivedFromMany", {
              name,
              count: olderCheers.length,
            })}
      </Text>
      <Touchable
        accessibilityLabel={translate("friends.cheer.dismiss")}
        onPress={() => markCheersSeen({ until: newestCheer.created_at })}
        className="items-center justify-center"
      >
        <Icon name="close" color="muted-foreground" />
      </Touchable>
    </View>
  );
}
