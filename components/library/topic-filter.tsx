import { useState, type ReactNode } from "react";
import { Keyboard, View } from "react-native";

import { Button } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { RadioOption } from "@/components/ui/radio-option";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { TOPIC_KEYS, TOPICS } from "@/constants/topics";
import { useIsNarrowLine } from "@/hooks/use-text-scale";
import { useTopicColors } from "@/hooks/use-theme";
import { useTranslation } from "@/hooks/use-translation";
import type { TopicKey } from "@/store/api/generated";

function TopicLabel({ topicKey }: { topicKey: TopicKey }): ReactNode {
  const { translate } = useTranslation();
  const colors = useTopicColors(topicKey);
  const isNarrowLine = useIsNarrowLine();
  return (
    <View className="flex-row items-center gap-2">
      <Text weight="medium" className="flex-1">
        {translate(`topics.${topicKey}`)}
      </Text>
      {!isNarrowLine && <Icon name={TOPICS[topicKey].icon} customColor={colors.text} />}
    </View>
  );
}

type Props = {
  /** Undefined stands for all topics. */
  topicKey: TopicKey | undefined;
  onChange: (topicKey: TopicKey | undefined) => void;
};

export function TopicFilter({ topicKey, onChange }: Props): ReactNode {
  const { translate } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function getLabel(key: TopicKey | undefined): string {
    return translate(key ? `topics.${key}` : "library.allTopics");
  }

  function openSheet(): void {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  }

  function selectTopic(key: TopicKey | undefined): void {
    onChange(key);
    setIsSheetOpen(false);
  }

  return (
    <>
      <Button
        label={getLabel(topicKey)}
        accessibilityLabel={`${translate("library.filterByTopic")}: ${getLabel(topicKey)}`}
        icon="filter"
        variant={topicKey ? "tinted" : "secondary"}
        isCompact
        className="max-w-full self-start"
        onPress={openSheet}
      />
      {isSheetOpen && (
        <Sheet
          title={translate("library.filterByTopic")}
          onClose={() => setIsSheetOpen(false)}
        >
          <View role="radiogroup" className="gap-2.5">
            {[undefined, ...TOPIC_KEYS].map((key) => (
              <RadioOption
                key={key ?? "all"}
                label={getLabel(key)}
                isSelected={key === topicKey}
                onSelect={() => selectTopic(key)}
              >
                {key && <TopicLabel topicKey={key} />}
              </RadioOption>
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}
