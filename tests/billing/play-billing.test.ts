import type { PlayOffer, PlayPurchasesResult } from "@/modules/store-billing";
import { PRODUCT_IDS } from "@/services/billing/billing";
import { createPlayBilling } from "@/services/billing/play-billing";

const BASE_PLAN: PlayOffer = {
  productId: PRODUCT_IDS.month,
  offerId: null,
  offerToken: "base-token",
  billingPeriod: "P1M",
  formattedPrice: "₪19.90",
  priceAmountMicros: 19_900_000,
  priceCurrencyCode: "ILS",
};
const OFFERS = [
  { ...BASE_PLAN, offerId: "trial", offerToken: "trial-token" },
  { ...BASE_PLAN, billingPeriod: "P3M", offerToken: "quarterly-token" },
  BASE_PLAN,
];
const PURCHASE = { purchaseToken: "token-1", purchaseState: 1, isAcknowledged: false };

/** `flowResult` is what the purchases listener receives after the flow is launched. */
function createBilling(
  flowResult: PlayPurchasesResult = { responseCode: 0, purchases: [] },
) {
  const listeners = new Set<(result: PlayPurchasesResult) => void>();
  const play = {
    startConnection: jest.fn(async () => 0),
    queryOffers: async () => ({ responseCode: 0, offers: OFFERS }),
    queryPurchases: jest.fn(async () => ({ responseCode: 0, purchases: [PURCHASE] })),
    launchBillingFlow: jest.fn(async () => {
      listeners.forEach((listener) => listener(flowResult));
      return 0;
    }),
    addListener(_event: string, listener: (result: PlayPurchasesResult) => void) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  };
  return { billing: createPlayBilling(play), play, listeners };
}

test("a plan shows the price of its base plan", async () => {
  expect(await createBilling().billing.getPlans()).toEqual([
    {
      id: PRODUCT_IDS.month,
      period: "month",
      displayPrice: "₪19.90",
      price: 19.9,
      currencyCode: "ILS",
    },
  ]);
});

test("a purchase buys the base plan for the given account", async () => {
  const { billing, play } = createBilling({ responseCode: 0, purchases: [PURCHASE] });

  const result = await billing.purchase(PRODUCT_IDS.month, "user-1");

  expect(play.launchBillingFlow).toHaveBeenCalledWith(
    PRODUCT_IDS.month,
    "base-token",
    "user-1",
  );
  expect(result).toEqual({
    status: "purchased",
    purchase: { id: "token-1", proof: "token-1", state: "unfinished" },
  });
});

test("an unpaid purchase is pending", async () => {
  const purchases = [{ ...PURCHASE, purchaseState: 2 }];
  const { billing } = createBilling({ responseCode: 0, purchases });

  expect(await billing.purchase(PRODUCT_IDS.month, "user-1")).toEqual({
    status: "pending",
  });
});

test.each([
  [1, "cancelled"],
  [2, "unreachable"],
  [3, "refused"],
  [7, "purchased"],
  [12, "unreachable"],
])("response code %d is reported as %s", async (responseCode, status) => {
  const { billing } = createBilling({ responseCode, purchases: [] });

  expect(await billing.purchase(PRODUCT_IDS.month, "user-1")).toMatchObject({ status });
});

test("a flow that fails to launch ends the purchase and leaves no listener", async () => {
  const { billing, play, listeners } = createBilling();
  play.launchBillingFlow.mockResolvedValue(-1);

  expect(await billing.purchase(PRODUCT_IDS.month, "user-1")).toEqual({
    status: "unreachable",
  });
  expect(listeners.size).toBe(0);
});

test("concurrent calls share one connection", async () => {
  const { billing, play } = createBilling();

  await Promise.all([billing.getPlans(), billing.currentEntitlement()]);

  expect(play.startConnection).toHaveBeenCalledTimes(1);
});

test("a failed connection is attempted again by the next call", async () => {
  const { billing, play } = createBilling();
  play.startConnection.mockResolvedValueOnce(2);

  await expect(billing.getPlans()).rejects.toThrow("response code 2");
  expect(await billing.getPlans()).toHaveLength(1);
});

test("a failed query is not mistaken for an empty purchase list", async () => {
  const { billing, play } = createBilling();
  play.queryPurchases.mockResolvedValue({ responseCode: 12, purchases: [] });

  expect(await billing.restore()).toEqual({ status: "unreachable" });
});
