import { MockResponse } from "./mock-api";
import { createSignedInPhone } from "./test-phone";

export const NO_CONTENT = new MockResponse(204);

export function buildFriend(overrides = {}) {
  return {
    user_id: "ben",
    display_name: "Ben",
    current_streak: 3,
    weekly_points: 40,
    can_cheer: true,
    ...overrides,
  };
}

export function buildFriends(overrides = {}) {
  return {
    friends: [buildFriend()],
    incoming_requests: [],
    outgoing_requests: [],
    friend_code: "K7QM4XTP",
    invitation_url: "https://dayleaf.test/invite/K7QM4XTP",
    ...overrides,
  };
}

export function buildActivity(cheeringNames = [], incomingRequestCount = 0) {
  return {
    incoming_request_count: incomingRequestCount,
    unseen_cheers: cheeringNames.map((name) => ({
      user_id: name,
      display_name: name,
      created_at: "2027-03-10T08:00:00Z",
    })),
  };
}

export async function createPhoneWithFriends(overrides = {}) {
  const phone = await createSignedInPhone();
  phone.api.setRoute("GET /v1/friends", buildFriends(overrides));
  phone.api.setRoute("GET /v1/friends/activity", buildActivity());
  return phone;
}
