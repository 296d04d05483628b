import { generatedApi } from "./generated";

export const reviewApi = generatedApi.enhanceEndpoints({
  endpoints: {
    getReview: { providesTags: ["Review"] },
    createReviewAnswer: {
      invalidatesTags: (_result, error) => (error ? [] : ["Review", "Progress"]),
    },
  },
});

export const { useGetReviewQuery } = reviewApi;
