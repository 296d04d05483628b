import { type ReactNode, useId } from "react";
import Svg, { Defs, LinearGradient, Rect, Stop } from "react-native-svg";

interface CoverCanvasProps {
  gradient: readonly [startColor: string, endColor: string];
  isGradientVertical?: boolean;
  children: ReactNode;
}

/**
 * A 600 × 120 canvas with x = 0 at its centre, cropped to fill its parent. The area
 * from x = -120 to 120 and y = 15 to 105 is visible at every supported size.
 */
export function CoverCanvas({
  gradient: [startColor, endColor],
  isGradientVertical = false,
  children,
}: CoverCanvasProps) {
  const gradientId = useId();

  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="-300 0 600 120"
      preserveAspectRatio="xMidYMid slice"
    >
      <Defs>
        <LinearGradient
          id={gradientId}
          x1={0}
          y1={0}
          x2={isGradientVertical ? 0 : 1}
          y2={1}
        >
          <Stop offset={0} stopColor={startColor} />
          <Stop offset={1} stopColor={endColor} />
        </LinearGradient>
      </Defs>
      <Rect x={-300} width={600} height={120} fill={`url(#${gradientId})`} />
      {children}
    </Svg>
  );
}
