import { fireEvent, screen } from "@testing-library/react-native";
import { Linking } from "react-native";

import { PRODUCT_IDS } from "@/services/billing/billing";

import { API_URL, buildErrorResponse } from "../support/mock-api";
import { advanceTime, renderApp } from "../support/render-app";
import { createPhoneWithStore, SUBSCRIPTION } from "./premium-fixtures";

async function openSheet(phone) {
  await renderApp(phone, "/premium");
  await advanceTime();
}

async function pressControl(name: string | RegExp, role = "button") {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

test("the paywall states the limits, the store's prices and the renewal terms", async () => {
  await openSheet(await createPhoneWithStore());

  expect(screen.getByText("Up to 20 extra lessons a day")).toBeOnTheScreen();
  expect(
    screen.getByRole("radio", { name: "Yearly, $39.99 a year, $3.33 a month, Save 44%" }),
  ).toBeChecked();
  expect(
    screen.getByText(/^Renews at \$39.99 a year until you cancel/),
  ).toBeOnTheScreen();
});

test("the selected plan is bought for the signed-in account", async () => {
  const phone = await createPhoneWithStore();
  await openSheet(phone);

  await pressControl(/^Monthly/, "radio");
  await pressControl("Get Premium");

  const [{ body }] = phone.api.getRequests("POST /v1/purchases");
  expect(JSON.parse(body.proof)).toMatchObject({
    product_id: PRODUCT_IDS.month,
    account_id: "user-1",
  });
  expect(screen.getByText(/renews on April 9, 2027/)).toBeOnTheScreen();
});

test.each([
  ["fail", /didn’t accept the purchase/],
  ["cancel", /haven’t been charged/],
  ["pending", /waiting for approval/],
  ["unreachable", /can’t reach the store/],
])(
  "a purchase in mode %s leaves the user free, with a message",
  async (mode, message) => {
    const phone = await createPhoneWithStore();
    await openSheet(phone);
    phone.services.billing.setMode(mode);

    await pressControl("Get Premium");

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(phone.api.getRequests("POST /v1/purchases")).toEqual([]);
  },
);

test("a reopened sheet shows a pending purchase instead of the plans", async () => {
  const phone = await createPhoneWithStore();
  phone.services.billing.setMode("pending");
  await phone.services.billing.purchase(PRODUCT_IDS.year, "user-1");

  await openSheet(phone);

  expect(screen.getByText(/waiting for approval/)).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Get Premium" })).toBeNull();
});

test("a reopened sheet says that an unconfirmed purchase is safe", async () => {
  const phone = await createPhoneWithStore();
  phone.api.setRoute("POST /v1/purchases", buildErrorResponse(503, "store_unavailable"));
  await phone.services.billing.purchase(PRODUCT_IDS.year, "user-1");

  await openSheet(phone);

  expect(screen.getByText(/Your purchase is safe/)).toBeOnTheScreen();
});

test("Home leads from a failed payment to its deadline", async () => {
  const subscription = { ...SUBSCRIPTION, renewal_status: "payment_failed" };
  await renderApp(await createPhoneWithStore({ subscription }));
  await advanceTime();

  await pressControl("See what to do");

  expect(screen.getByText(/payment method by April 9, 2027/)).toBeOnTheScreen();
});

test("Try again loads the plans once the store is reachable", async () => {
  const phone = await createPhoneWithStore();
  phone.services.billing.setMode("unreachable");
  await openSheet(phone);
  phone.services.billing.setMode("succeed");

  await pressControl("Try again");

  expect(screen.getByRole("button", { name: "Get Premium" })).toBeOnTheScreen();
});

test("retrying an unconfirmed purchase does not charge again", async () => {
  const phone = await createPhoneWithStore();
  const purchase = jest.spyOn(phone.services.billing, "purchase");
  await openSheet(phone);
  phone.api.isReachable = false;
  await pressControl("Get Premium");
  phone.api.isReachable = true;

  await pressControl("Try again");

  expect(screen.getByText("You have Premium")).toBeOnTheScreen();
  expect(purchase).toHaveBeenCalledTimes(1);
});

test("a subscription of another account is explained instead of bought twice", async () => {
  const phone = await createPhoneWithStore();
  await phone.services.billing.purchase(PRODUCT_IDS.year, "user-2");
  const purchase = jest.spyOn(phone.services.billing, "purchase");
  phone.api.setRoute(
    "POST /v1/purchases",
    buildErrorResponse(409, "purchase_owned_by_other_account"),
  );
  await openSheet(phone);

  await pressControl("Get Premium");

  expect(screen.getByText(/belongs to another Dayleaf account/)).toBeOnTheScreen();
  expect(purchase).not.toHaveBeenCalled();
});

test("Restore reports the store account's subscription", async () => {
  const phone = await createPhoneWithStore();
  await openSheet(phone);
  await phone.services.billing.purchase(PRODUCT_IDS.year, "deleted-user");

  await pressControl("Restore purchase");

  expect(screen.getByText("You have Premium")).toBeOnTheScreen();
});

test("Restore says when there is nothing to restore", async () => {
  await openSheet(await createPhoneWithStore());

  await pressControl("Restore purchase");

  expect(screen.getByText(/no active subscription/)).toBeOnTheScreen();
});

test("buying is disabled where the server cannot verify this phone's store", async () => {
  await openSheet(await createPhoneWithStore({ purchasable_stores: ["android"] }));

  expect(screen.getByText(/Premium isn’t available right now/)).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Get Premium" })).toBeNull();
});

test("a subscriber sees which plan they have", async () => {
  await openSheet(await createPhoneWithStore({ subscription: SUBSCRIPTION }));

  expect(screen.getByText("Monthly plan")).toBeOnTheScreen();
});

test("a subscriber can open the store's subscription page", async () => {
  const phone = await createPhoneWithStore({ subscription: SUBSCRIPTION });
  const openUrl = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
  await openSheet(phone);

  await pressControl("Manage subscription");

  expect(openUrl).toHaveBeenLastCalledWith(phone.services.billing.manageUrl());
});

test("a subscription from the other store is not linked to this store", async () => {
  const subscription = { ...SUBSCRIPTION, source: "android" };
  await openSheet(await createPhoneWithStore({ subscription }));

  expect(screen.getByText(/another kind of phone/)).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Manage subscription" })).toBeNull();
});

test("a link that cannot be opened shows its address", async () => {
  jest.spyOn(Linking, "openURL").mockRejectedValue(new Error("no browser"));
  await openSheet(await createPhoneWithStore());

  await pressControl("Terms of use", "link");

  expect(
    screen.getByText(`${API_URL}/terms?lang=en`, { exact: false }),
  ).toBeOnTheScreen();
});
