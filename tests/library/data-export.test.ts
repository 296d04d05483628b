import { shareDataExport } from "@/store/export-thunks";
import { signOut } from "@/store/session-thunks";

import { createSignedInPhone } from "../support/test-phone";

const DATA_EXPORT = { exported_at: "2027-03-10T09:00:00Z", users: [{ id: "user-1" }] };

async function exportData(signal = new AbortController().signal) {
  const phone = await createSignedInPhone();
  phone.api.setRoute("POST /v1/me/exports", DATA_EXPORT);
  const store = await phone.launchStore();
  await store.dispatch(shareDataExport(signal));
  return { phone, store };
}

test("the export is shared as one dated JSON file", async () => {
  const { phone } = await exportData();

  expect(JSON.parse(phone.sharedFiles.get("dayleaf-data-2027-03-10.json"))).toEqual(
    DATA_EXPORT,
  );
});

test("a cancelled export opens no share sheet", async () => {
  const controller = new AbortController();
  controller.abort();

  const { phone } = await exportData(controller.signal);

  expect(phone.sharedFiles.size).toBe(0);
});

test("signing out deletes the exported file", async () => {
  const { phone, store } = await exportData();

  await store.dispatch(signOut());

  expect(phone.sharedFiles.size).toBe(0);
});
