import type { Account, ApiClient } from "./api-client";

export function sendFriendRequest(
  api: ApiClient,
  requester: Account,
  addressee: Account,
) {
  return api.sendRequest("POST /v1/friend-requests", requester, {
    friend_code: addressee.user.friend_code,
  });
}

/** Creates an account named `displayName` that is a friend of `account`. */
export async function createFriend(
  api: ApiClient,
  account: Account,
  displayName: string,
) {
  const friend = await api.createAccount({ display_name: displayName });
  await sendFriendRequest(api, friend, account);
  await sendFriendRequest(api, account, friend);
  return friend;
}
