export type Vector = readonly [x: number, y: number];

/** A value at a position in the loop, from 0 (first frame) to 1 (last frame). */
export type Keyframe<Value> = readonly [progress: number, value: Value];

export interface Track<Value> {
  keyframes: readonly Keyframe<Value>[];
}

export type Animatable<Value> = Value | Track<Value>;

const EASE_IN_OUT = { o: { x: [0.4], y: [0] }, i: { x: [0.6], y: [1] } };

export function createTrack<Value>(...keyframes: Keyframe<Value>[]): Track<Value> {
  return { keyframes };
}

/** Moves from `start` to `end` and back, `cycleCount` times per loop. */
export function createOscillation<Value>(
  start: Value,
  end: Value,
  cycleCount = 1,
): Track<Value> {
  const stepCount = cycleCount * 2;
  return {
    keyframes: Array.from({ length: stepCount + 1 }, (_, index) => [
      index / stepCount,
      index % 2 === 0 ? start : end,
    ]),
  };
}

/** Encodes `value` as a Lottie property of a loop that is `frameCount` frames long. */
export function encodeProperty(
  value: Animatable<number | Vector>,
  frameCount: number,
): object {
  if (typeof value === "number" || !("keyframes" in value)) {
    return { a: 0, k: value };
  }
  return {
    a: 1,
    k: value.keyframes.map(([progress, keyframeValue]) => ({
      t: Math.round(progress * frameCount),
      s: [keyframeValue].flat(),
      ...EASE_IN_OUT,
    })),
  };
}
