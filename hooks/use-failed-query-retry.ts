import { useEffect } from "react";

import { useAppDispatch, useAppSelector } from "@/hooks/redux";
import { RETRY_INTERVAL_MS } from "@/hooks/use-retrying-task";
import { isNetworkError } from "@/lib/api-error";
import { baseApi } from "@/store/api/base";
import { selectIsActive } from "@/store/slices/device";

/**
 * Refetches as on a reconnect, every 30 s while a query has had no reply. The system
 * reports no connectivity change when a weak signal fades and returns.
 */
export function useFailedQueryRetry(): void {
  const dispatch = useAppDispatch();
  const shouldRetry = useAppSelector(
    (state) =>
      selectIsActive(state) &&
      Object.values(state.api.queries).some((query) => isNetworkError(query?.error)),
  );
  useEffect(() => {
    if (shouldRetry) {
      const timer = setInterval(
        () => dispatch(baseApi.internalActions.onOnline()),
        RETRY_INTERVAL_MS,
      );
      return () => clearInterval(timer);
    }
  }, [dispatch, shouldRetry]);
}
