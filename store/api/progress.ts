import { generatedApi } from "./generated";

export const { useGetExploredSubtopicsQuery, useGetProgressQuery } =
  generatedApi.enhanceEndpoints({
    endpoints: {
      getProgress: { providesTags: ["Progress"] },
      getExploredSubtopics: { providesTags: ["Progress"] },
    },
  });
