import { act, fireEvent, screen } from "@testing-library/react-native";
import { Share } from "react-native";

import { startSession } from "@/store/session-thunks";

import { buildUser } from "../support/fixtures";
import {
  buildActivity,
  buildFriend,
  buildFriends,
  createPhoneWithFriends,
  NO_CONTENT,
} from "../support/friends";
import { buildErrorResponse } from "../support/mock-api";
import { advanceTime, renderApp } from "../support/render-app";
import { TestPhone } from "../support/test-phone";
import { pressButton } from "../support/user-actions";

const CHEER_ROUTE = "POST /v1/friends/ben/cheers";

test("a cheer is disabled before the server answers", async () => {
  const phone = await createPhoneWithFriends();
  phone.api.setRoute(CHEER_ROUTE, () => new Promise(() => {}));
  await renderApp(phone, "/friends");

  await pressButton("Cheer Ben");

  expect(screen.getByRole("button", { name: "You cheered Ben today" })).toBeDisabled();
});

test("a cheer that gets no answer says so and can be sent again", async () => {
  await renderApp(await createPhoneWithFriends(), "/friends");

  await pressButton("Cheer Ben");

  expect(screen.getByText(/can’t reach Dayleaf/)).toBeVisible();
  expect(screen.getByRole("button", { name: "Cheer Ben" })).toBeEnabled();
});

test("cheering is available again after midnight", async () => {
  jest.setSystemTime(new Date("2027-03-10T23:59:50Z"));
  const phone = await createPhoneWithFriends({
    friends: [buildFriend({ can_cheer: false })],
  });
  await renderApp(phone, "/friends");
  phone.api.setRoute("GET /v1/friends", buildFriends());

  await advanceTime(20_000);
  await advanceTime();

  expect(screen.getByRole("button", { name: "Cheer Ben" })).toBeEnabled();
});

test("a shared invitation holds the link and the code", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });
  await renderApp(await createPhoneWithFriends(), "/friends");

  await pressButton("Share an invitation");

  const [{ message }] = share.mock.calls[0];
  expect(message).toContain("https://dayleaf.test/invite/K7QM4XTP");
  expect(message).toContain("My friend code: K7QM4XTP");
});

test("a refused code keeps the text and explains why", async () => {
  const phone = await createPhoneWithFriends();
  phone.api.setRoute(
    "POST /v1/friend-requests",
    buildErrorResponse(404, "friend_code_not_found"),
  );
  await renderApp(phone, "/friends");
  await pressButton("Add friend");

  fireEvent.changeText(screen.getByLabelText("Enter their code"), "2222 2222");
  await pressButton("Send request");

  expect(screen.getByText(/couldn’t find anyone with that code/)).toBeVisible();
  expect(screen.getByDisplayValue("2222 2222")).toBeVisible();
});

test("going offline keeps the list under a notice", async () => {
  const phone = await createPhoneWithFriends();
  await renderApp(phone, "/friends");

  act(() => phone.setOnline(false));

  expect(screen.getByText(/This list may be out of date/)).toBeVisible();
  expect(screen.getByRole("button", { name: "Cheer Ben" })).toBeVisible();
});

test("an invitation opened by a guest survives a restart and sign-up", async () => {
  const phone = new TestPhone();
  (await renderApp(phone, "/invite/ABCD2345")).unmount();
  const { store } = await renderApp(phone);

  await act(() =>
    store.dispatch(startSession({ session_token: "token", user: buildUser() })),
  );
  await advanceTime();

  expect(screen.getByDisplayValue("ABCD2345")).toBeVisible();
});

test("a closed invitation does not return after a restart", async () => {
  const phone = await createPhoneWithFriends();
  const { unmount } = await renderApp(phone, "/invite/ABCD2345");
  await advanceTime();
  await pressButton("Close");
  unmount();

  await renderApp(phone, "/friends");

  expect(screen.queryByDisplayValue("ABCD2345")).toBeNull();
});

test("closing the cheers on Home marks them seen", async () => {
  const phone = await createPhoneWithFriends();
  phone.api.setRoute("GET /v1/friends/activity", buildActivity(["Ben", "Zoe", "Kim"]));
  phone.api.setRoute("POST /v1/cheers/seen", NO_CONTENT);
  await renderApp(phone);
  expect(
    screen.getByText("\u2068Ben\u2069 and 2 other friends cheered you on!"),
  ).toBeVisible();

  await pressButton("Hide this cheer");

  const [{ body }] = phone.api.getRequests("POST /v1/cheers/seen");
  expect(body).toEqual({ until: "2027-03-10T08:00:00Z" });
});

test("a live event updates the count on the Friends tab", async () => {
  const phone = await createPhoneWithFriends();
  await renderApp(phone);
  phone.api.setRoute("GET /v1/friends/activity", buildActivity([], 1));

  act(() => phone.Socket.instances[0].emitMessage({ type: "friend_request_received" }));
  await advanceTime();

  expect(screen.getByLabelText("Friends, 1 new")).toBeVisible();
});

test("tapping a cheer notification opens Friends", async () => {
  const phone = await createPhoneWithFriends();
  await renderApp(phone);

  act(() => phone.services.push.emitNotification({ type: "cheer", wasOpened: true }));
  await advanceTime();

  expect(screen.getByText("Your friends")).toBeVisible();
});

test("Blocked people is not offered while nobody is blocked", async () => {
  const phone = await createPhoneWithFriends();
  phone.api.setRoute("GET /v1/blocks", { users: [] });

  await renderApp(phone, "/friends");

  expect(screen.getByText("Your friend code")).toBeVisible();
  expect(screen.queryByLabelText("Blocked people")).toBeNull();
});
