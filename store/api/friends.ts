import { getErrorCode, isNetworkError } from "@/lib/api-error";

import { generatedApi } from "./generated";

/** A refusal usually means that the list is out of date, so it also causes a refetch. */
const invalidatesFriends = {
  invalidatesTags: (_result: unknown, error: unknown) =>
    isNetworkError(error) ? [] : (["Friends", "League"] as const),
};

export const friendsApi = generatedApi.enhanceEndpoints({
  endpoints: {
    listFriends: { providesTags: ["Friends"] },
    getFriendActivity: { providesTags: ["Friends"] },
    listBlocks: { providesTags: ["Friends"] },
    sendFriendRequest: invalidatesFriends,
    acceptFriendRequest: invalidatesFriends,
    declineFriendRequest: invalidatesFriends,
    cancelFriendRequest: invalidatesFriends,
    removeFriend: invalidatesFriends,
    blockUser: invalidatesFriends,
    unblockUser: invalidatesFriends,
    sendCheer: {
      invalidatesTags: (_result, error) => (isNetworkError(error) ? [] : ["Friends"]),
      onQueryStarted(userId, { dispatch, queryFulfilled }) {
        const patch = dispatch(
          generatedApi.util.updateQueryData("listFriends", undefined, ({ friends }) => {
            const friend = friends.find(({ user_id }) => user_id === userId);
            if (friend) {
              friend.can_cheer = false;
            }
          }),
        );
        queryFulfilled.catch(({ error }) => {
          if (getErrorCode(error) !== "already_cheered") {
            patch.undo();
          }
        });
      },
    },
    markCheersSeen: {
      invalidatesTags: (_result, error) => (error ? [] : ["Friends"]),
      // Not undone on failure: the cheers then return with the next refetch.
      onQueryStarted(_request, { dispatch }) {
        dispatch(
          generatedApi.util.updateQueryData(
            "getFriendActivity",
            undefined,
            (activity) => {
              activity.unseen_cheers = [];
            },
          ),
        );
      },
    },
  },
});

export const {
  useAcceptFriendRequestMutation,
  useBlockUserMutation,
  useCancelFriendRequestMutation,
  useDeclineFriendRequestMutation,
  useGetFriendActivityQuery,
  useListBlocksQuery,
  useListFriendsQuery,
  useMarkCheersSeenMutation,
  useRemoveFriendMutation,
  useSendCheerMutation,
  useSendFriendRequestMutation,
  useUnblockUserMutation,
} = friendsApi;
