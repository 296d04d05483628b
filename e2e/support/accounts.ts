import { randomUUID } from "node:crypto";

import type { ApiClient } from "./api-client";
import type { AppDriver } from "./app-driver";

const POLL_INTERVAL_MS = 100;

export function createEmail() {
  return `reader.${randomUUID().slice(0, 6)}@example.com`;
}

export function getField(app: AppDriver, key) {
  return app.page
    .getByLabel(app.translate(key), { exact: true })
    .filter({ visible: true });
}

/** Waits for the `mailCount`th mail to `email`, which the server sends after its response. */
export async function waitForMail(api: ApiClient, email: string, mailCount = 1) {
  for (;;) {
    const mails = await api.sendRequest(`GET /dev/mail?recipient=${email}`);
    if (mails.length >= mailCount) {
      return mails[0];
    }
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
  }
}

/** Returns the app route that the link of `mail` opens. */
export function getLinkPath(mail) {
  const { pathname, search } = new URL(mail.link_url);
  return pathname + search;
}
