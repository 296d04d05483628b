import type { AppStoreBillingModule } from "@/modules/store-billing";
import { createAppStoreBilling } from "@/services/billing/app-store-billing";
import { PRODUCT_IDS } from "@/services/billing/billing";

const TRANSACTION = { id: "1", jwsRepresentation: "jws-1" };

function createBilling(overrides: Partial<AppStoreBillingModule>) {
  return createAppStoreBilling({
    getProducts: async () => [],
    purchase: async () => ({ status: "failed" }),
    sync: async () => "success",
    getCurrentEntitlements: async () => [],
    getUnfinishedTransactions: async () => [],
    finishTransaction: async () => {},
    addListener: () => ({ remove() {} }),
    ...overrides,
  });
}

test("plans are listed yearly first, whatever the store's order", async () => {
  const price = { displayPrice: "5,99 €", price: 5.99, currencyCode: "EUR" };
  const billing = createBilling({
    getProducts: async () => [
      { id: PRODUCT_IDS.month, ...price },
      { id: PRODUCT_IDS.year, ...price },
    ],
  });

  expect(await billing.getPlans()).toEqual([
    { id: PRODUCT_IDS.year, period: "year", ...price },
    { id: PRODUCT_IDS.month, period: "month", ...price },
  ]);
});

test("a purchase carries the account id and is returned unfinished", async () => {
  const purchase = jest
    .fn()
    .mockResolvedValue({ status: "success", transaction: TRANSACTION });

  const result = await createBilling({ purchase }).purchase(PRODUCT_IDS.year, "user-1");

  expect(purchase).toHaveBeenCalledWith(PRODUCT_IDS.year, "user-1");
  expect(result).toEqual({
    status: "purchased",
    purchase: { id: "1", proof: "jws-1", state: "unfinished" },
  });
});

test.each([
  ["pending", "pending"],
  ["userCancelled", "cancelled"],
  ["networkError", "unreachable"],
  ["failed", "refused"],
])("StoreKit status %s is reported as %s", async (status, expectedStatus) => {
  const billing = createBilling({ purchase: jest.fn().mockResolvedValue({ status }) });

  expect(await billing.purchase(PRODUCT_IDS.year, "user-1")).toEqual({
    status: expectedStatus,
  });
});

test("a transaction that is both current and unfinished is listed once", async () => {
  const billing = createBilling({
    getUnfinishedTransactions: async () => [TRANSACTION],
    getCurrentEntitlements: async () => [
      TRANSACTION,
      { id: "2", jwsRepresentation: "jws-2" },
    ],
  });

  expect(await billing.currentEntitlement()).toEqual([
    { id: "1", proof: "jws-1", state: "unfinished" },
    { id: "2", proof: "jws-2", state: "finished" },
  ]);
});

test("only restore triggers the App Store's password prompt", async () => {
  const sync = jest.fn().mockResolvedValue("success");
  const billing = createBilling({ sync });

  await billing.currentEntitlement();
  await billing.restore();

  expect(sync).toHaveBeenCalledTimes(1);
});

test("dismissing the password prompt cancels the restore", async () => {
  const billing = createBilling({ sync: async () => "userCancelled" });

  expect(await billing.restore()).toEqual({ status: "cancelled" });
});
