import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "@/components/ui/text";
import { useHasRoomForPictures } from "@/hooks/use-is-short-screen";
import { useIsNarrowLine } from "@/hooks/use-text-scale";

type Props = {
  speaker: ReactNode;
  message: string;
  /** Shows a stacked `speaker` even where it pushes what follows out of view. */
  isSpeakerKept?: boolean;
};

/** `speaker`, usually the companion, beside what it says, or above it on a narrow line. */
export function SpeechBubble({
  speaker,
  message,
  isSpeakerKept = false,
}: Props): ReactNode {
  const isStacked = useIsNarrowLine();
  const isSpeakerShown = useHasRoomForPictures() || !isStacked || isSpeakerKept;
  const bubbleClassName = isStacked ? "rounded-ss-md" : "flex-1 rounded-es-md";
  return (
    <View className={isStacked ? "gap-1" : "flex-row items-center gap-2"}>
      {isSpeakerShown && speaker}
      <View className={`rounded-card bg-muted px-4 py-3 ${bubbleClassName}`}>
        <Text>{message}</Text>
      </View>
    </View>
  );
}
