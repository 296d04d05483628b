import type { Drawing } from "@/lib/lottie/animation";
import type { Animatable } from "@/lib/lottie/properties";

import { COLORS } from "./colors";

export const FEET: Drawing[] = [
  { center: [79, 183], radii: [15, 8], fill: COLORS.foot },
  { center: [121, 183], radii: [15, 8], fill: COLORS.foot },
];

export const TORSO: Drawing[] = [
  {
    path: "M100 64 C136 64 163 96 163 132 C163 166 137 184 100 184 C63 184 37 166 37 132 C37 96 64 64 100 64 Z",
    fill: COLORS.body,
  },
  {
    path: "M39 146 C45 172 69 184 100 184 C131 184 155 172 161 146 C149 164 127 172 100 172 C73 172 51 164 39 146 Z",
    fill: COLORS.bodyShade,
  },
  {
    center: [0, 0],
    radii: [13, 7],
    position: [72, 88],
    rotation: -38,
    fill: COLORS.highlight,
    opacity: 50,
  },
  { center: [60, 139], radii: [10, 6], fill: COLORS.cheek, opacity: 45 },
  { center: [140, 139], radii: [10, 6], fill: COLORS.cheek, opacity: 45 },
];

/** `elevation` is in degrees: 0 hangs straight down and 180 points straight up. */
export function drawArm(side: "left" | "right", elevation: Animatable<number>): Drawing {
  const isLeft = side === "left";
  return {
    position: [isLeft ? 45 : 155, 124],
    scale: [isLeft ? 100 : -100, 100],
    children: [
      { center: [0, 20], radii: [10, 21], fill: COLORS.bodyShade, rotation: elevation },
    ],
  };
}
