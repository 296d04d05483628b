import { generatedApi, type GetLibraryPageApiArg, type LibraryPage } from "./generated";

export type LibraryFilter = Omit<GetLibraryPageApiArg, "cursor">;

export const libraryApi = generatedApi
  .enhanceEndpoints({ endpoints: { getLibraryPage: { providesTags: ["Library"] } } })
  .injectEndpoints({
    endpoints: (build) => ({
      // The generator writes no infinite queries.
      getLibrary: build.infiniteQuery<LibraryPage, LibraryFilter, string | null>({
        infiniteQueryOptions: {
          initialPageParam: null,
          getNextPageParam: (page) => page.next_cursor,
        },
        query: ({ queryArg: { topicKey, search }, pageParam }) => ({
          url: "/v1/library",
          params: { topic_key: topicKey, search, cursor: pageParam },
        }),
        providesTags: ["Library"],
      }),
    }),
  });

export const { useGetLibraryInfiniteQuery, useGetLibraryPageQuery } = libraryApi;
