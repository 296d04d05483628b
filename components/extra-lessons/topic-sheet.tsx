import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { TOPIC_KEYS, TOPICS } from "@/constants/topics";
import { useIsSingleColumn } from "@/hooks/use-text-scale";
import { useTopicColors } from "@/hooks/use-theme";
import { useTranslation } from "@/hooks/use-translation";
import type { TopicKey } from "@/store/api/generated";

type OptionProps = { topicKey: TopicKey; onPress: () => void };

function TopicOption({ topicKey, onPress }: OptionProps): ReactNode {
  const { translate } = useTranslation();
  const colors = useTopicColors(topicKey);
  const widthClassName = useIsSingleColumn() ? "basis-full" : "basis-2/5";
  const label = translate(`topics.${topicKey}`);
  return (
    <Touchable
      accessibilityLabel={label}
      onPress={onPress}
      className={`grow flex-row items-center gap-2 rounded-option px-3 py-4 ${widthClassName}`}
      style={{ backgroundColor: colors.tint }}
    >
      <Icon name={TOPICS[topicKey].icon} customColor={colors.text} />
      <Text weight="medium" className="flex-1" style={{ color: colors.text }}>
        {label}
      </Text>
    </Touchable>
  );
}

type Props = { onSelect: (topicKey: TopicKey) => void; onClose: () => void };

export function TopicSheet({ onSelect, onClose }: Props): ReactNode {
  const { translate } = useTranslation();
  return (
    <Sheet title={translate("home.topicSheetTitle")} onClose={onClose}>
      <View className="flex-row flex-wrap gap-2.5">
        {TOPIC_KEYS.map((topicKey) => (
          <TopicOption
            key={topicKey}
            topicKey={topicKey}
            onPress={() => onSelect(topicKey)}
          />
        ))}
      </View>
    </Sheet>
  );
}
