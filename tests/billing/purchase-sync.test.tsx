import { act } from "@testing-library/react-native";

import { AccountTasks } from "@/components/app/account-tasks";
import { PRODUCT_IDS } from "@/services/billing/billing";
import { selectIsPremium } from "@/store/home-selectors";

import { buildErrorResponse } from "../support/mock-api";
import { advanceTime, renderWithProviders } from "../support/render-app";
import { createPhoneWithStore } from "./premium-fixtures";

/** The store took the payment, and the app was killed before telling the server. */
async function createPhoneWithInterruptedPurchase() {
  const phone = await createPhoneWithStore();
  await phone.services.billing.purchase(PRODUCT_IDS.year, "user-1");
  return phone;
}

async function launchApp(phone) {
  const { store } = await renderWithProviders(<AccountTasks />, phone);
  await advanceTime();
  return store;
}

test("a purchase interrupted by a crash is completed on the next launch", async () => {
  const phone = await createPhoneWithInterruptedPurchase();

  const store = await launchApp(phone);

  expect(selectIsPremium(store.getState())).toBe(true);
  expect(phone.services.billing.purchases).toMatchObject([{ state: "finished" }]);
});

test("an interrupted purchase is completed when the connection returns", async () => {
  const phone = await createPhoneWithInterruptedPurchase();
  phone.setOnline(false);
  const store = await launchApp(phone);

  act(() => phone.setOnline(true));
  await advanceTime();
  await advanceTime();

  expect(selectIsPremium(store.getState())).toBe(true);
});

test.each([
  [503, "store_unavailable"],
  [422, "purchase_invalid"],
])("a purchase answered with %d %s stays unfinished", async (status, code) => {
  const phone = await createPhoneWithInterruptedPurchase();
  phone.api.setRoute("POST /v1/purchases", buildErrorResponse(status, code));

  await launchApp(phone);

  expect(phone.services.billing.purchases).toMatchObject([{ state: "unfinished" }]);
});

test("a finished purchase is not reported again while Premium is active", async () => {
  const phone = await createPhoneWithInterruptedPurchase();
  await launchApp(phone);

  act(() => phone.setOnline(false));
  act(() => phone.setOnline(true));
  await advanceTime();

  expect(phone.api.getRequests("POST /v1/purchases")).toHaveLength(1);
});

test("a renewal that the server missed is reported", async () => {
  const phone = await createPhoneWithStore();
  phone.services.billing.purchases = [{ id: "1", proof: "renewal", state: "finished" }];

  await launchApp(phone);

  expect(phone.api.getRequests("POST /v1/purchases")).toMatchObject([
    { body: { store: "ios", proof: "renewal" } },
  ]);
});
