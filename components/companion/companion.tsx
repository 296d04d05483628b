import LottieView from "lottie-react-native";
import { memo } from "react";
import { View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import { getCompanionAnimation } from "./companion-animation";
import type { CompanionMood } from "./poses";

export type { CompanionMood };

interface CompanionProps {
  mood: CompanionMood;
  size: number;
  /** Adds a leaf at 7, 30 and 100 days. */
  streak?: number;
}

// Memoized because LottieView serializes its source on every render.
export const Companion = memo(function Companion({
  mood,
  size,
  streak = 0,
}: CompanionProps) {
  const isMotionReduced = useReducedMotion();
  const dimensions = { width: size, height: size };

  return (
    <View aria-hidden style={dimensions} testID={`companion-${mood}`}>
      <LottieView
        key={mood}
        source={getCompanionAnimation(mood, streak)}
        autoPlay={!isMotionReduced}
        loop
        style={dimensions}
        webStyle={dimensions}
      />
    </View>
  );
});
