import type { Drawing } from "@/lib/lottie/animation";
import { createOscillation, createTrack, type Vector } from "@/lib/lottie/properties";

import { COLORS } from "./colors";

const LINE = { stroke: COLORS.ink, strokeWidth: 5 };

const BLINK = createTrack<Vector>(
  [0, [100, 100]],
  [0.7, [100, 100]],
  [0.725, [110, 10]],
  [0.76, [100, 100]],
);

function drawEyes(eye: Drawing): Drawing[] {
  return [77, 123].map((x) => ({ position: [x, 121], children: [eye] }));
}

const OPEN_EYES = drawEyes({
  scale: BLINK,
  children: [
    { center: [0, 0], radii: [8, 10], fill: COLORS.ink },
    { center: [3, -4], radii: [3, 3], fill: COLORS.highlight },
  ],
});

const SMILE: Drawing = { path: "M89 139 C96 146 104 146 111 139", ...LINE };

export const SMILING_FACE: Drawing[] = [...OPEN_EYES, SMILE];

export const THINKING_FACE: Drawing[] = [
  { position: createOscillation<Vector>([5, -5], [-4, -5]), children: OPEN_EYES },
  { path: "M117 99 C122 95 129 95 135 99", ...LINE, strokeWidth: 3.5 },
  { path: "M94 143 C99 145 105 144 110 140", ...LINE },
];

export const LAUGHING_FACE: Drawing[] = [
  ...drawEyes({ path: "M-9 3 C-3 -5 3 -5 9 3", ...LINE }),
  {
    pivot: [100, 137],
    scale: createOscillation<Vector>([100, 100], [106, 84], 2),
    children: [
      {
        path: "M86 137 L114 137 C113 150 109 156 100 156 C91 156 87 150 86 137 Z",
        fill: COLORS.mouth,
      },
      { center: [100, 151], radii: [7.5, 4.2], fill: COLORS.cheek },
    ],
  },
];

export const SLEEPING_FACE: Drawing[] = [
  ...drawEyes({ path: "M-9 1 C-3 7 3 7 9 1", ...LINE }),
  { ...SMILE, pivot: [100, 142], scale: createOscillation<Vector>([90, 90], [70, 100]) },
];
