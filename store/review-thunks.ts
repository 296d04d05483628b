import { isPermanentRefusal } from "@/lib/api-error";
import type { AppThunk } from "@/store";
import type { ReviewAnswerRequest } from "@/store/api/generated";
import { reviewApi } from "@/store/api/review";
import { reviewAnswerSent } from "@/store/slices/review-answers";

/** A refused answer is dropped silently: it holds no points, and its question returns. */
export function sendReviewAnswer(request: ReviewAnswerRequest): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const { error } = await dispatch(
      reviewApi.endpoints.createReviewAnswer.initiate(request, { track: false }),
    );
    if (!error || isPermanentRefusal(error)) {
      dispatch(reviewAnswerSent(request));
    }
  };
}
