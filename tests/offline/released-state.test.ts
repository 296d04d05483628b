/** The JSON file holds what an app with state version 1 stored. It must never change. */
import { selectUnsentAttempts } from "@/store/slices/attempts";

import { TestPhone } from "../support/test-phone";
import storedValues from "./stored-values-version-1.json";

const SLICE_NAMES = Object.keys(storedValues)
  .filter((key) => key.startsWith("persist:"))
  .map((key) => key.replace("persist:", ""));

async function launchOnStoredValues() {
  const phone = new TestPhone();
  Object.entries(storedValues).forEach(([key, value]) =>
    phone.storedValues.set(key, value),
  );
  phone.token = "token-user-1";
  phone.setOnline(false);
  return (await phone.launchStore()).getState();
}

/** redux-persist serializes each field, then the object of all fields. */
function parseStoredSlice(sliceName) {
  const fields = Object.entries(JSON.parse(storedValues[`persist:${sliceName}`]));
  return Object.fromEntries(fields.map(([name, json]) => [name, JSON.parse(json)]));
}

test.each(SLICE_NAMES)(
  "a version 1 %s slice opens with every field",
  async (sliceName) => {
    const state = await launchOnStoredValues();

    expect(state[sliceName]).toMatchObject(parseStoredSlice(sliceName));
  },
);

test("a version 1 attempt is still queued", async () => {
  const state = await launchOnStoredValues();

  expect(selectUnsentAttempts(state)).toMatchObject([
    { request: { lesson_id: "lesson-1", answers: [0, 0, 0, 0] }, points: 40 },
  ]);
});

test("a version 1 session has no settings to send", async () => {
  const state = await launchOnStoredValues();

  expect(state.session.unsyncedSettings).toBeNull();
});
