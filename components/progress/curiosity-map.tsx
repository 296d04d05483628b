import { useState, type ReactNode } from "react";
import { View } from "react-native";
import Svg from "react-native-svg";

import { SubtopicsSheet } from "@/components/progress/subtopics-sheet";
import {
  BubbleButton,
  BubbleShape,
  LegendButton,
} from "@/components/progress/topic-bubble";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { useMapBubbles } from "@/hooks/use-map-bubbles";
import { useTranslation } from "@/hooks/use-translation";
import type { TopicProgress } from "@/store/api/generated";

type BubblesProps = {
  topics: TopicProgress[];
  width: number;
  onSelect: (topic: TopicProgress) => void;
};

function MapBubbles({ topics, width, onSelect }: BubblesProps): ReactNode {
  const { height, bubbles } = useMapBubbles(topics, width);
  const unnamedBubbles = bubbles.filter((bubble) => bubble.nameLines === null);
  return (
    <>
      <View className="items-center">
        <Svg aria-hidden width={width} height={height}>
          {bubbles.map((bubble) => (
            <BubbleShape key={bubble.topic.topic_key} bubble={bubble} />
          ))}
        </Svg>
        {bubbles.map((bubble) => (
          <BubbleButton
            key={bubble.topic.topic_key}
            bubble={bubble}
            mapWidth={width}
            onPress={() => onSelect(bubble.topic)}
          />
        ))}
      </View>
      {unnamedBubbles.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {unnamedBubbles.map((bubble) => (
            <LegendButton
              key={bubble.topic.topic_key}
              bubble={bubble}
              onPress={() => onSelect(bubble.topic)}
            />
          ))}
        </View>
      )}
    </>
  );
}

export function CuriosityMap({ topics }: { topics: TopicProgress[] }): ReactNode {
  const { translate } = useTranslation();
  const [width, setWidth] = useState(0);
  const [selectedTopic, setSelectedTopic] = useState<TopicProgress | null>(null);
  return (
    <Card className="gap-2">
      <Text role="heading" weight="medium">
        {translate("progress.mapTitle")}
      </Text>
      <View
        testID="curiosity-map"
        className="gap-3"
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      >
        {width > 0 && (
          <MapBubbles topics={topics} width={width} onSelect={setSelectedTopic} />
        )}
      </View>
      <Text variant="caption" color="muted-foreground" isCentered>
        {translate("progress.mapHint")}
      </Text>
      {selectedTopic && (
        <SubtopicsSheet topic={selectedTopic} onClose={() => setSelectedTopic(null)} />
      )}
    </Card>
  );
}
