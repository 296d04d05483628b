import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { TOPICS } from "@/constants/topics";
import { useTextScale } from "@/hooks/use-text-scale";
import { useTopicColors } from "@/hooks/use-theme";
import { useTranslation } from "@/hooks/use-translation";
import type { TopicKey } from "@/store/api/generated";

export function TopicChip({ topicKey }: { topicKey: TopicKey }): ReactNode {
  const { translate } = useTranslation();
  const colors = useTopicColors(topicKey);
  const iconSize = 16 * useTextScale();
  return (
    <View
      className="max-w-full flex-row items-center gap-1.5 self-start rounded-full px-3 py-1.5"
      style={{ backgroundColor: colors.tint }}
    >
      <Icon name={TOPICS[topicKey].icon} size={iconSize} customColor={colors.text} />
      <Text
        variant="caption"
        weight="medium"
        className="shrink"
        style={{ color: colors.text }}
      >
        {translate(`topics.${topicKey}`)}
      </Text>
    </View>
  );
}
