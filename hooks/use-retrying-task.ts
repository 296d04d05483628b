import { useEffect } from "react";

import { useAppSelector } from "@/hooks/redux";
import { selectIsActive } from "@/store/slices/device";

export const RETRY_INTERVAL_MS = 30_000;

/**
 * While `isPending`, runs `task` now, on reconnect, on foreground and every 30 s.
 * A new `task` runs at once, so memoize it. `task` handles its own errors.
 */
export function useRetryingTask(isPending: boolean, task: () => unknown): void {
  const isActive = useAppSelector(selectIsActive);
  useEffect(() => {
    if (!isPending || !isActive) {
      return;
    }
    task();
    const timer = setInterval(task, RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isPending, isActive, task]);
}
