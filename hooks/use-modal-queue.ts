import { useId, useLayoutEffect } from "react";
import { Platform } from "react-native";

import { useAppDispatch, useAppSelector } from "@/hooks/redux";
import { modalDismissed, modalRequested } from "@/store/slices/modals";

/** An unmounted modal reports no end of its dismissal, which on iOS can be animated. */
const DISMISSAL_DURATION_MS = Platform.OS === "ios" ? 600 : 0;

/**
 * Queues the caller while it is mounted, and returns whether it may be presented. iOS drops,
 * with no retry, a modal that is presented while another is open or being dismissed.
 */
export function useModalQueue(): boolean {
  const dispatch = useAppDispatch();
  const id = useId();

  useLayoutEffect(() => {
    dispatch(modalRequested(id));
    return () => {
      setTimeout(() => dispatch(modalDismissed(id)), DISMISSAL_DURATION_MS);
    };
  }, [dispatch, id]);

  return useAppSelector((state) => state.modals.queue[0] === id);
}
