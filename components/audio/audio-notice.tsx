import type { ReactNode } from "react";
import { View } from "react-native";

import { FooterNote } from "@/components/ui/footer-note";
import type { IconName } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useAnnouncement } from "@/hooks/use-announcement";

export type AudioAction = { label: string; onPress: () => void };

type Props = { icon: IconName; message: string; actions: AudioAction[] };

/** Replaces the playback controls when there is nothing to play. */
export function AudioNotice({ icon, message, actions }: Props): ReactNode {
  useAnnouncement(message);
  return (
    <View className="gap-2">
      <FooterNote icon={icon} message={message} />
      <View className="flex-row flex-wrap gap-2">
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
