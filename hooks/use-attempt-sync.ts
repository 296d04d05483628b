import { useCallback } from "react";

import { useAppDispatch, useAppSelector } from "@/hooks/redux";
import { useRetryingTask } from "@/hooks/use-retrying-task";
import { syncAttempts } from "@/store/attempt-thunks";
import { selectUnsentAttemptCount } from "@/store/slices/attempts";

export function useAttemptSync(): void {
  const dispatch = useAppDispatch();
  const hasUnsentAttempts = useAppSelector(selectUnsentAttemptCount) > 0;
  useRetryingTask(
    hasUnsentAttempts,
    useCallback(() => dispatch(syncAttempts()), [dispatch]),
  );
}
