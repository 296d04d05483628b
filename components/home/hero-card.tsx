import type { ComponentProps, ReactNode } from "react";
import { View } from "react-native";

import { EmptyState } from "@/components/ui/empty-state";

/** Takes the lesson card's position on Home when there is no lesson to start. */
export function HeroCard(props: ComponentProps<typeof EmptyState>): ReactNode {
  return (
    <View className="rounded-hero border border-border bg-card px-4 py-2">
      <EmptyState {...props} />
    </View>
  );
}
