import { flushPersistedState } from "@/store/persistence";
import { sessionEnded } from "@/store/session-actions";
import { startSession } from "@/store/session-thunks";
import { languageChosen, textSizeChosen } from "@/store/slices/preferences";

import { buildUser } from "../support/fixtures";
import { createSignedInPhone, TestPhone } from "../support/test-phone";

test("signing in adopts the account's language and text size", async () => {
  const store = await new TestPhone().launchStore();
  const user = buildUser({ language: "fr", text_size: "xl" });

  await store.dispatch(startSession({ session_token: "token", user }));

  expect(store.getState().preferences).toMatchObject({ language: "fr", textSize: "xl" });
});

test("a guest's language wins over the account's, after a restart too", async () => {
  const phone = new TestPhone();
  const firstStore = await phone.launchStore();
  firstStore.dispatch(languageChosen("de"));
  await firstStore.dispatch(flushPersistedState());
  const store = await phone.launchStore();

  await store.dispatch(startSession({ session_token: "token", user: buildUser() }));

  expect(store.getState().preferences.language).toBe("de");
});

test.each(["signed_out", "expired", "token_missing"])(
  "an account's unsaved choices do not reach the next account (%s)",
  async (reason) => {
    const store = await (await createSignedInPhone()).launchStore();
    store.dispatch(languageChosen("de"));
    store.dispatch(textSizeChosen("xl"));
    store.dispatch(sessionEnded({ reason }));
    const user = buildUser({ id: "user-2", language: "fr" });

    await store.dispatch(startSession({ session_token: "token-2", user }));

    expect(store.getState().preferences).toMatchObject({
      language: "fr",
      textSize: "normal",
    });
  },
);
