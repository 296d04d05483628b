import type { Drawing, Transform } from "@/lib/lottie/animation";
import {
  type Animatable,
  createOscillation,
  createTrack,
  type Vector,
} from "@/lib/lottie/properties";

import { SLEEP_SYMBOLS, SPARKLES, THOUGHT_BUBBLES } from "./effects";
import { LAUGHING_FACE, SLEEPING_FACE, SMILING_FACE, THINKING_FACE } from "./faces";
import type { SproutMotion } from "./sprout";

export type CompanionMood = "idle" | "wave" | "thinking" | "cheer" | "sleep";

/** One loop. Its first frame is also the still pose shown under Reduce Motion. */
export interface Pose {
  durationSeconds: number;
  face: Drawing[];
  leftArm: Animatable<number>;
  rightArm: Animatable<number>;
  sprout: SproutMotion;
  /** Moves everything above the feet. */
  torso: Pick<Transform, "rotation" | "scale">;
  /** Moves the feet too. */
  offset?: Animatable<Vector>;
  shadowScale?: Animatable<Vector>;
  effects?: Drawing[];
}

const BREATHING = createOscillation<Vector>([100, 100], [98.5, 103.5]);
const RELAXED_ARM = createOscillation(24, 32);
// prettier-ignore
const CHEERING_ARM = createTrack([0, 135], [0.15, 70], [0.36, 155], [0.6, 110], [0.8, 150], [1, 135]);

// prettier-ignore
export const POSES: Record<CompanionMood, Pose> = {
  idle: {
    durationSeconds: 3.6,
    face: SMILING_FACE,
    leftArm: RELAXED_ARM,
    rightArm: RELAXED_ARM,
    sprout: { swayRange: [-2, 5], cycleCount: 1 },
    torso: { scale: BREATHING },
  },
  wave: {
    durationSeconds: 3.6,
    face: SMILING_FACE,
    leftArm: RELAXED_ARM,
    rightArm: createTrack(
      [0, 135], [0.07, 100], [0.14, 152], [0.21, 100], [0.28, 152], [0.36, 110],
      [0.52, 26], [0.86, 30], [1, 135],
    ),
    sprout: { swayRange: [2, -7], cycleCount: 2 },
    torso: { scale: BREATHING, rotation: createTrack([0, -2], [0.2, -5], [0.52, 1], [0.86, 0], [1, -2]) },
  },
  thinking: {
    durationSeconds: 3,
    face: THINKING_FACE,
    leftArm: RELAXED_ARM,
    rightArm: createOscillation(166, 176, 4),
    sprout: { swayRange: [-8, 4], cycleCount: 1 },
    torso: { scale: BREATHING, rotation: createOscillation(-4, 2) },
    effects: THOUGHT_BUBBLES,
  },
  cheer: {
    durationSeconds: 1.5,
    face: LAUGHING_FACE,
    leftArm: CHEERING_ARM,
    rightArm: CHEERING_ARM,
    sprout: { swayRange: [-3, 8], cycleCount: 2 },
    torso: {
      scale: createTrack(
        [0, [100, 100]], [0.15, [109, 88]], [0.26, [95, 105]], [0.38, [100, 99]],
        [0.52, [97, 103]], [0.62, [108, 90]], [0.78, [99, 102]], [0.92, [100, 100]],
      ),
    },
    offset: createTrack([0, [0, 0]], [0.17, [0, 0]], [0.37, [0, -21]], [0.57, [0, 0]]),
    shadowScale: createTrack([0, [100, 100]], [0.17, [108, 100]], [0.37, [68, 70]], [0.6, [108, 100]], [0.8, [100, 100]]),
    effects: SPARKLES,
  },
  sleep: {
    durationSeconds: 4.8,
    face: SLEEPING_FACE,
    leftArm: createOscillation(16, 22),
    rightArm: createOscillation(16, 22),
    sprout: { swayRange: [-14, -6], cycleCount: 1 },
    torso: { scale: createOscillation([102, 97], [99, 102]), rotation: createOscillation(-3, -1) },
    effects: SLEEP_SYMBOLS,
  },
};
