import { restartApp } from "@/store/restart-thunks";
import { languageChosen } from "@/store/slices/preferences";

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
