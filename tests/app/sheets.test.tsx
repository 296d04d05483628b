import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { Platform } from "react-native";

import { emailProven } from "@/store/slices/account";

import { createPhoneWithFriends } from "../support/friends";
import { advanceTime, renderApp } from "../support/render-app";
import { pressControl } from "../support/user-actions";

const INVITATION_CODE = "ABCD2345";

async function openInvitation() {
  act(() => router.navigate(`/invite/${INVITATION_CODE}`));
  await advanceTime();
}

test("a sheet waits until the open one is closed", async () => {
  const { store } = await renderApp(await createPhoneWithFriends());
  act(() => void store.dispatch(emailProven({ wereCredentialsRemoved: true })));
  await openInvitation();
  await advanceTime(1_000);
  expect(screen.queryByDisplayValue(INVITATION_CODE)).toBeNull();

  await pressControl("Close");
  await advanceTime(1_000);

  expect(screen.getByDisplayValue(INVITATION_CODE)).toBeVisible();
});

test("an invitation replaces the Premium sheet, on iOS only after its dismissal", async () => {
  await renderApp(await createPhoneWithFriends(), "/premium");

  await openInvitation();
  expect(screen.queryByDisplayValue(INVITATION_CODE) === null).toBe(
    Platform.OS === "ios",
  );
  await advanceTime(1_000);

  expect(screen.getByDisplayValue(INVITATION_CODE)).toBeVisible();
});
