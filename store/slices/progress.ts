import { generatedApi, type ProgressResponse } from "@/store/api/generated";
import { createLatestResponseSlice } from "@/store/slices/latest-response";

export const progressSlice = createLatestResponseSlice<ProgressResponse>(
  "progress",
  generatedApi.endpoints.getProgress.matchFulfilled,
);
