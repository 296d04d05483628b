import { generatedApi } from "./generated";

export const { useCreateExtraLessonMutation } = generatedApi.enhanceEndpoints({
  // After an error too: Home then shows a lesson whose response was lost, or Premium's end.
  endpoints: { createExtraLesson: { invalidatesTags: () => ["Home", "Library"] } },
});
