import { useCallback } from "react";

import { useAppDispatch, useAppSelector } from "@/hooks/redux";
import { useRetryingTask } from "@/hooks/use-retrying-task";
import { useGetReviewQuery } from "@/store/api/review";
import { selectNextUnsentAnswer } from "@/store/review-selectors";
import { sendReviewAnswer } from "@/store/review-thunks";

/** Caches each day's review as soon as Home reaches that day, and sends answers in order. */
export function useReviewSync(): void {
  const dispatch = useAppDispatch();
  const homeDate = useAppSelector((state) => state.cache.home?.local_date);
  const reviewDate = useAppSelector((state) => state.review.latest?.local_date);
  const { refetch } = useGetReviewQuery(undefined, { skip: !homeDate });
  useRetryingTask(homeDate !== undefined && reviewDate !== homeDate, refetch);

  const request = useAppSelector(selectNextUnsentAnswer);
  useRetryingTask(
    request !== undefined,
    useCallback(
      () => request && dispatch(sendReviewAnswer(request)),
      [dispatch, request],
    ),
  );
}
