import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { TOPICS } from "@/constants/topics";
import { useTopicColors } from "@/hooks/use-theme";
import type { TopicKey } from "@/store/api/generated";

export function TopicBadge({ topicKey }: { topicKey: TopicKey }): ReactNode {
  const colors = useTopicColors(topicKey);
  return (
    <View
      className="h-12 w-12 items-center justify-center rounded-full"
      style={{ backgroundColor: colors.tint }}
    >
      <Icon name={TOPICS[topicKey].icon} size={24} customColor={colors.text} />
    </View>
  );
}
