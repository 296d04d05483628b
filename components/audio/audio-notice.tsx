import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon, type IconName } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useAnnouncement } from "@/hooks/use-announcement";

// The bar never scrolls, so its text grows less than the lesson's.
const MAX_SCALE = 1.25;

export type AudioAction = { label: string; onPress: () => void };

type Props = { icon: IconName; message: string; actions: AudioAction[] };

/** Replaces the playback controls when there is nothing to play. */
export function AudioNotice({ icon, message, actions }: Props): ReactNode {
  useAnnouncement(message);
  return (
    <View className="gap-2">
      <View className="flex-row items-center justify-center gap-2">
        <Icon name={icon} color="muted-foreground" />
        <Text color="muted-foreground" maxScale={MAX_SCALE} className="shrink">
          {message}
        </Text>
      </View>
      <View className="flex-row gap-2">
        {actions.map(({ label, onPress }) => (
          <Touchable
            key={label}
            accessibilityLabel={label}
            onPress={() => onPress()}
            className="shrink grow justify-center rounded-sheet bg-primary-tint px-3 py-1"
          >
            <Text weight="medium" color="primary" maxScale={1.1} isCentered>
              {label}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}
