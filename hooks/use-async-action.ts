import { useRef, useState } from "react";

type AsyncAction<Arguments extends unknown[]> = {
  runAction: (...actionArguments: Arguments) => Promise<void>;
  isRunning: boolean;
  /** What the last run rejected with. */
  error: unknown;
  clearError: () => void;
};

/** Tracks a form's submission, and ignores a second one while the first is running. */
export function useAsyncAction<Arguments extends unknown[]>(
  action: (...actionArguments: Arguments) => Promise<unknown>,
): AsyncAction<Arguments> {
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);
  const [error, setError] = useState<unknown>(null);

  async function runAction(...actionArguments: Arguments): Promise<void> {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    setError(null);
    await action(...actionArguments).catch(setError);
    isRunningRef.current = false;
    setIsRunning(false);
  }

  return { runAction, isRunning, error, clearError: () => setError(null) };
}
