import { useEffect, type ReactNode } from "react";
import { View } from "react-native";
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from "react-native-reanimated";

import { COLORS } from "@/components/companion/colors";

const BURST_DURATION_MS = 900;
const PIECE_COUNT = 20;
const PIECE_COLORS = [COLORS.gold, COLORS.darkLeaf, COLORS.cheek, COLORS.thought];
const PIECE_STYLE = {
  position: "absolute",
  width: 12,
  height: 6,
  borderRadius: 3,
} as const;

// Multiples of the golden angle spread the pieces evenly without a visible pattern.
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

function ConfettiPiece({
  index,
  progress,
}: {
  index: number;
  progress: SharedValue<number>;
}): ReactNode {
  const side = index % 2 === 0 ? 1 : -1;
  const x = side * (92 + (index / PIECE_COUNT) * 68);
  const y = Math.sin(index * GOLDEN_ANGLE) * 56;
  const burstStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [
      { translateX: x * progress.get() },
      { translateY: y * progress.get() },
      { rotate: `${index * GOLDEN_ANGLE + progress.get() * 4}rad` },
    ],
  }));
  const backgroundColor = PIECE_COLORS[Math.floor(index / 2) % PIECE_COLORS.length];
  return <Animated.View style={[PIECE_STYLE, { backgroundColor }, burstStyle]} />;
}

/** Bursts from its parent's centre and stays. Reanimated skips the burst under Reduce Motion. */
export function Confetti(): ReactNode {
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(
      withTiming(1, { duration: BURST_DURATION_MS, easing: Easing.out(Easing.cubic) }),
    );
  }, [progress]);

  return (
    <View aria-hidden className="absolute inset-0 items-center justify-center">
      {Array.from({ length: PIECE_COUNT }, (_, index) => (
        <ConfettiPiece key={index} index={index} progress={progress} />
      ))}
    </View>
  );
}
