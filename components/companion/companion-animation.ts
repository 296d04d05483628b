import type { AnimationObject } from "lottie-react-native";

import { buildAnimation, type Drawing } from "@/lib/lottie/animation";

import { drawArm, FEET, TORSO } from "./body";
import { COLORS } from "./colors";
import { type CompanionMood, type Pose, POSES } from "./poses";
import { countLeaves, drawSprout } from "./sprout";

const CANVAS_SIZE = 200;

const animationCache = new Map<string, AnimationObject>();

function drawCompanion(pose: Pose, streak: number): Drawing {
  const shadow: Drawing = {
    center: [0, 0],
    radii: [48, 5.5],
    position: [100, 191],
    scale: pose.shadowScale,
    fill: COLORS.ink,
    opacity: 9,
  };
  const torso: Drawing = {
    pivot: [100, 182],
    ...pose.torso,
    children: [
      drawArm("left", pose.leftArm),
      drawArm("right", pose.rightArm),
      drawSprout(streak, pose.sprout),
      ...TORSO,
      ...pose.face,
    ],
  };
  // The reduced scale leaves room above the leaves for the jump.
  const figure: Drawing = {
    pivot: [100, 191],
    scale: [90, 90],
    children: [{ position: pose.offset, children: [...FEET, torso] }],
  };
  return { children: [shadow, figure, ...(pose.effects ?? [])] };
}

/** Returns the same object for the same mood and leaf count. */
export function getCompanionAnimation(
  mood: CompanionMood,
  streak: number,
): AnimationObject {
  const cacheKey = `${mood}:${countLeaves(streak)}`;
  const pose = POSES[mood];
  const animation =
    animationCache.get(cacheKey) ??
    buildAnimation(drawCompanion(pose, streak), CANVAS_SIZE, pose.durationSeconds);
  animationCache.set(cacheKey, animation);
  return animation;
}
