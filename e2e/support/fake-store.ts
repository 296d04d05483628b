import type { FakeBillingMode } from "@/dev/fakeBilling";

import type { AppDriver } from "./app-driver";

/** Uses the dev panel over the Premium sheet. */
export async function setFakeStoreMode({ page }: AppDriver, mode: FakeBillingMode) {
  await page.getByRole("button", { name: "Fake store" }).click();
  await page.getByRole("radio", { name: mode }).click();
}

export async function approvePendingPurchase({ page }: AppDriver) {
  await page.getByRole("button", { name: "Fake store" }).click();
  await page.getByRole("button", { name: "Approve pending" }).click();
}
