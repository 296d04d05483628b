import type { Drawing } from "@/lib/lottie/animation";
import {
  createOscillation,
  createTrack,
  type Track,
  type Vector,
} from "@/lib/lottie/properties";

import { COLORS } from "./colors";

/** Fades out, then back in at a time that increases with `index`. */
function createStaggeredFade(index: number): Track<number> {
  const delay = index * 0.2;
  return createTrack(
    [0, 100],
    [0.1, 100],
    [0.2, 0],
    [0.25 + delay, 0],
    [0.4 + delay, 100],
  );
}

export const THOUGHT_BUBBLES: Drawing[] = [0, 1, 2].map((index) => ({
  center: [160 + index * 11, 80 - index * 17],
  radii: [4 + index * 2.5, 4 + index * 2.5],
  fill: COLORS.thought,
  opacity: createStaggeredFade(index),
}));

export const SLEEP_SYMBOLS: Drawing[] = [0, 1, 2].map((index) => {
  const [x, y] = [157 + index * 14, 86 - index * 20];
  return {
    path: "M-5 -5 L5 -5 L-5 5 L5 5",
    stroke: COLORS.thought,
    strokeWidth: 3,
    position: createOscillation<Vector>([x, y], [x - 2, y + 5]),
    rotation: 10,
    scale: [80 + index * 28, 80 + index * 28],
    opacity: createStaggeredFade(index),
  };
});

const SPARKLE_POSITIONS: Vector[] = [
  [28, 62],
  [176, 56],
  [16, 150],
  [184, 146],
];

export const SPARKLES: Drawing[] = SPARKLE_POSITIONS.map((position, index) => {
  const [large, small]: [Vector, Vector] = [
    [110, 110],
    [45, 45],
  ];
  return {
    path: "M0 -10 C1 -3 3 -1 10 0 C3 1 1 3 0 10 C-1 3 -3 1 -10 0 C-3 -1 -1 -3 0 -10 Z",
    fill: COLORS.gold,
    position,
    scale:
      index % 3 === 0
        ? createOscillation(large, small, 2)
        : createOscillation(small, large, 2),
  };
});
