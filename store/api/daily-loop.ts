import { generatedApi } from "./generated";

export const dailyLoopApi = generatedApi.enhanceEndpoints({
  endpoints: {
    getMe: { providesTags: ["User"] },
    updateMe: {
      invalidatesTags: (user) => (user ? ["Home", "League", "Friends"] : []),
    },
    getHome: { providesTags: ["Home"] },
    createDailyLesson: {
      invalidatesTags: (lesson) => (lesson ? ["Home", "Library"] : []),
    },
    getLesson: { providesTags: (_lesson, _error, id) => [{ type: "Lesson", id }] },
    createAttempt: {
      invalidatesTags: (result, _error, { lesson_id }) =>
        result
          ? [
              "Home",
              "League",
              "Friends",
              "Progress",
              "Library",
              "Review",
              { type: "Lesson", id: lesson_id },
            ]
          : [],
    },
  },
});

export const {
  useCreateDailyLessonMutation,
  useGetHomeQuery,
  useGetLessonQuery,
  useGetMeQuery,
  useUpdateMeMutation,
} = dailyLoopApi;
