import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "@/components/ui/text";
import { useIsNarrowLine } from "@/hooks/use-text-scale";

type Props = { speaker: ReactNode; message: string };

/** `speaker`, usually the companion, beside what it says, or above it on a narrow line. */
export function SpeechBubble({ speaker, message }: Props): ReactNode {
  const isStacked = useIsNarrowLine();
  const bubbleClassName = isStacked ? "rounded-ss-md" : "flex-1 rounded-es-md";
  return (
    <View className={isStacked ? "gap-1" : "flex-row items-center gap-2"}>
      {speaker}
      <View className={`rounded-card bg-muted px-4 py-3 ${bubbleClassName}`}>
        <Text>{message}</Text>
      </View>
    </View>
  );
}
