import { generatedApi, type ReviewResponse } from "@/store/api/generated";
import { createLatestResponseSlice } from "@/store/slices/latest-response";

export const reviewSlice = createLatestResponseSlice<ReviewResponse>(
  "review",
  generatedApi.endpoints.getReview.matchFulfilled,
);
