import { isPermanentRefusal } from "@/lib/api-error";
import type { AppThunk } from "@/store";
import { reviewApi } from "@/store/api/review";
import { reviewAnswerSent, type ReviewAnswer } from "@/store/slices/review-answers";

/** A refused answer is dropped silently: it holds no points, and its question returns. */
export function sendReviewAnswer(answer: ReviewAnswer): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const { error } = await dispatch(
      reviewApi.endpoints.createReviewAnswer.initiate(answer.request, { track: false }),
    );
    if (!error || isPermanentRefusal(error)) {
      dispatch(reviewAnswerSent(answer));
    }
  };
}
