import type { Drawing } from "@/lib/lottie/animation";
import { createOscillation, type Vector } from "@/lib/lottie/properties";
import { LEAF_STREAKS } from "@/lib/streak";

import { COLORS } from "./colors";

interface Leaf {
  minimumStreak: number;
  position: Vector;
  rotation: number;
  scale: Vector;
  color: string;
}

// In drawing order. A negative horizontal scale points the leaf to the left.
// prettier-ignore
const LEAVES: Leaf[] = [
  { minimumStreak: LEAF_STREAKS[2], position: [100, 47], rotation: -56, scale: [66, 66], color: COLORS.gold },
  { minimumStreak: LEAF_STREAKS[1], position: [99, 62], rotation: -36, scale: [-62, 62], color: COLORS.darkLeaf },
  { minimumStreak: LEAF_STREAKS[0], position: [101, 61], rotation: 32, scale: [62, 62], color: COLORS.limeLeaf },
  { minimumStreak: 0, position: [100, 53], rotation: -2, scale: [-76, 76], color: COLORS.lightLeaf },
  { minimumStreak: 0, position: [100, 50], rotation: 0, scale: [100, 100], color: COLORS.darkLeaf },
];

function getLeaves(streak: number): Leaf[] {
  return LEAVES.filter((leaf) => streak >= leaf.minimumStreak);
}

export function countLeaves(streak: number): number {
  return getLeaves(streak).length;
}

function drawLeaf(
  { position, rotation, scale, color }: Leaf,
  cycleCount: number,
): Drawing {
  const blade: Drawing = {
    rotation: createOscillation(0, 5, cycleCount),
    children: [
      { path: "M0 0 C-2 -28 18 -44 50 -42 C52 -12 30 4 0 0 Z", fill: color },
      {
        path: "M3 -3 C13 -16 24 -25 36 -31",
        stroke: COLORS.stem,
        strokeWidth: 3,
        opacity: 60,
      },
    ],
  };
  return { position, rotation, scale, children: [blade] };
}

export interface SproutMotion {
  /** The stem's two extreme angles, in degrees. */
  swayRange: readonly [start: number, end: number];
  cycleCount: number;
}

export function drawSprout(streak: number, motion: SproutMotion): Drawing {
  return {
    pivot: [100, 68],
    rotation: createOscillation(...motion.swayRange, motion.cycleCount),
    children: [
      ...getLeaves(streak).map((leaf) => drawLeaf(leaf, motion.cycleCount * 2)),
      { path: "M100 72 L100 48", stroke: COLORS.stem, strokeWidth: 7 },
    ],
  };
}
