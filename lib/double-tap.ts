export const DOUBLE_TAP_INTERVAL_MS = 500;
const DOUBLE_TAP_RADIUS = 32;

/** The screen position and time at which a touch began. */
export type Tap = { x: number; y: number; timeMs: number };

export function isDoubleTap(first: Tap, second: Tap): boolean {
  return (
    Math.abs(second.timeMs - first.timeMs) < DOUBLE_TAP_INTERVAL_MS &&
    Math.hypot(second.x - first.x, second.y - first.y) < DOUBLE_TAP_RADIUS
  );
}
