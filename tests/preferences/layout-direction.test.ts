import { restartApp } from "@/store/restart-thunks";
import { startSession } from "@/store/session-thunks";
import { languageChosen } from "@/store/slices/preferences";

import { buildUser } from "../support/fixtures";
import { TestPhone } from "../support/test-phone";

async function switchToHebrew(phone) {
  const store = await phone.launchStore();
  store.dispatch(languageChosen("he"));
  await store.dispatch(restartApp("/settings"));
}

test("a restart that leaves the direction unchanged is not repeated", async () => {
  const phone = new TestPhone();
  await switchToHebrew(phone);

  const store = await phone.launchStore();

  expect(phone.restarts).toEqual(["rtl"]);
  expect(store.getState().preferences.language).toBe("he");
});

test("English on a right-to-left phone restarts into left-to-right", async () => {
  const phone = new TestPhone();
  phone.direction = "rtl";

  await phone.launchStore();

  expect(phone.restarts).toEqual(["ltr"]);
});

test("signing in adopts the account's language and text size", async () => {
  const store = await new TestPhone().launchStore();
  const user = buildUser({ language: "fr", text_size: "xl" });

  await store.dispatch(startSession({ session_token: "token", user }));

  expect(store.getState().preferences).toMatchObject({ language: "fr", textSize: "xl" });
});

test("a language chosen on this phone wins over the account's", async () => {
  const store = await new TestPhone().launchStore();
  store.dispatch(languageChosen("de"));

  await store.dispatch(startSession({ session_token: "token", user: buildUser() }));

  expect(store.getState().preferences.language).toBe("de");
});
