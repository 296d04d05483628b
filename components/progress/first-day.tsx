import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Companion } from "@/components/companion/companion";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { Icon } from "@/components/ui/icon";
import { TOPICS } from "@/constants/topics";
import { useTopicColors } from "@/hooks/use-theme";
import { useTranslation } from "@/hooks/use-translation";
import type { TopicKey } from "@/store/api/generated";

type Decoration = { topicKey: TopicKey; size: number; x: number; top: number };

/** Topic bubbles in an arc over the companion; `x` is the offset from the centre. */
const DECORATIONS: Decoration[] = [
  { topicKey: "nature", size: 48, x: -112, top: 116 },
  { topicKey: "history", size: 64, x: -82, top: 34 },
  { topicKey: "space", size: 56, x: 2, top: 0 },
  { topicKey: "arts_culture", size: 68, x: 86, top: 36 },
  { topicKey: "science", size: 46, x: 114, top: 124 },
];

function DecorationBubble({ topicKey, size, x, top }: Decoration): ReactNode {
  const { text, tint } = useTopicColors(topicKey);
  return (
    <View
      className="absolute items-center justify-center rounded-full"
      style={{
        width: size,
        height: size,
        top,
        backgroundColor: tint,
        transform: [{ translateX: x }],
      }}
    >
      <Icon name={TOPICS[topicKey].icon} size={size / 2} customColor={text} />
    </View>
  );
}

/** Progress before the first completed lesson. */
export function FirstDay(): ReactNode {
  const { translate } = useTranslation();
  const router = useRouter();
  return (
    <EmptyState
      illustration={
        <View className="items-center self-stretch pt-16">
          {DECORATIONS.map((decoration) => (
            <DecorationBubble key={decoration.topicKey} {...decoration} />
          ))}
          <Companion mood="wave" size={160} />
        </View>
      }
      title={translate("progress.emptyTitle")}
      message={translate("progress.emptyMessage")}
    >
      <Button
        label={translate("progress.goToLesson")}
        onPress={() => router.navigate("/")}
      />
    </EmptyState>
  );
}
