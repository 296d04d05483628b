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

  const answer = useAppSelector(selectNextUnsentAnswer);
  useRetryingTask(
    answer !== undefined,
    useCallback(() => answer && dispatch(sendReviewAnswer(answer)), [dispatch, answer]),
  );
}
