import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "@/components/ui/text";

type Props = { speaker: ReactNode; message: string };

/** `speaker`, usually the companion, beside what it says. */
export function SpeechBubble({ speaker, message }: Props): ReactNode {
  return (
    <View className="flex-row items-center gap-2">
      {speaker}
      <View className="flex-1 rounded-card rounded-es-md bg-muted px-4 py-3">
        <Text>{message}</Text>
      </View>
    </View>
  );
}
