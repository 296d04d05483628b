import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { TOPIC_KEYS, TOPICS } from "@/constants/topics";
import { useIsSingleColumn } from "@/hooks/use-text-scale";
import { useTheme, useTopicColors } from "@/hooks/use-theme";
import { useTranslation } from "@/hooks/use-translation";
import type { TopicKey } from "@/store/api/generated";

type TileProps = { topicKey: TopicKey; isSelected: boolean; onToggle: () => void };

function TopicTile({ topicKey, isSelected, onToggle }: TileProps): ReactNode {
  const { translate } = useTranslation();
  const { colors } = useTheme();
  const topicColors = useTopicColors(topicKey);
  const isRow = useIsSingleColumn();
  // A row needs its whole width for large text, so the check mark replaces the icon.
  const icon = isSelected && isRow ? "checkmark-circle" : TOPICS[topicKey].icon;
  const label = translate(`topics.${topicKey}`);
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      accessibilityLabel={label}
      onPress={onToggle}
      className={`grow gap-2.5 rounded-card border-2 p-3.5 ${isRow ? "basis-full flex-row items-center" : "basis-2/5"}`}
      style={{
        borderColor: isSelected ? topicColors.text : colors.border,
        backgroundColor: isSelected ? topicColors.tint : colors.card,
      }}
    >
      <View
        className="h-11 w-11 items-center justify-center rounded-xl"
        style={{ backgroundColor: isSelected ? colors.background : topicColors.tint }}
      >
        <Icon name={icon} size={24} customColor={topicColors.text} />
      </View>
      <Text weight="medium" className={isRow ? "flex-1" : ""}>
        {label}
      </Text>
      {isSelected && !isRow && (
        <View className="absolute end-3 top-5">
          <Icon name="checkmark-circle" size={28} customColor={topicColors.text} />
        </View>
      )}
    </Touchable>
  );
}

type Props = { selectedKeys: TopicKey[]; onChange: (selectedKeys: TopicKey[]) => void };

export function TopicGrid({ selectedKeys, onChange }: Props): ReactNode {
  return (
    <View className="flex-row flex-wrap gap-3">
      {TOPIC_KEYS.map((topicKey) => {
        const isSelected = selectedKeys.includes(topicKey);
        const otherKeys = selectedKeys.filter((key) => key !== topicKey);
        return (
          <TopicTile
            key={topicKey}
            topicKey={topicKey}
            isSelected={isSelected}
            onToggle={() => onChange(isSelected ? otherKeys : [...otherKeys, topicKey])}
          />
        );
      })}
    </View>
  );
}
