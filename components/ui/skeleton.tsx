import { useEffect, type ReactNode } from "react";
import { View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

import { useTranslation } from "@/hooks/use-translation";

const PULSE_DURATION_MS = 800;

/** Pulsing placeholders, one block for each of `heights`. */
export function Skeleton({ heights }: { heights: number[] }): ReactNode {
  const { translate } = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      accessibilityLabel={translate("common.loading")}
      style={pulseStyle}
    >
      <View className="gap-3.5">
        {heights.map((height, index) => (
          <View key={index} className="rounded-card bg-muted" style={{ height }} />
        ))}
      </View>
    </Animated.View>
  );
}
