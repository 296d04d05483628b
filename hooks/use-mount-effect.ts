import { useEffect } from "react";

/** Runs `effect` once, for a screen whose opening is itself the user's action. */
export function useMountEffect(effect: () => unknown): void {
  // eslint-disable-next-line react-hooks/exhaustive-deps -- later closures must not run it again
  useEffect(() => void effect(), []);
}
