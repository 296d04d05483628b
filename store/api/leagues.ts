import { generatedApi } from "./generated";

export const {
  useGetFriendRankingQuery,
  useGetLeagueQuery,
  useMarkLeagueResultSeenMutation,
} = generatedApi.enhanceEndpoints({
  endpoints: {
    getLeague: { providesTags: ["League"] },
    getFriendRanking: { providesTags: ["League", "Friends"] },
    markLeagueResultSeen: {
      invalidatesTags: (_result, error) => (error ? [] : ["League"]),
    },
  },
});
