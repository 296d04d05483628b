import {
  type PlayBillingModule,
  type PlayOffer,
  type PlayPurchase,
  type PlayPurchasesResult,
  PlayPurchaseState,
  PlayResponseCode,
} from "@/modules/store-billing";

import {
  BILLING_PERIODS,
  type Billing,
  type BillingPeriod,
  PRODUCT_IDS,
  type PurchaseResult,
  type StorePurchase,
} from "./billing";

const ISO_DURATIONS: Record<BillingPeriod, string> = { year: "P1Y", month: "P1M" };
const MICROS_PER_UNIT = 1_000_000;

function assertSuccess(operation: string, responseCode: number): void {
  if (responseCode !== PlayResponseCode.OK) {
    throw new Error(
      `Play Billing ${operation} failed with response code ${responseCode}`,
    );
  }
}

function toPurchase(purchase: PlayPurchase): StorePurchase {
  const { purchaseToken, purchaseState, isAcknowledged } = purchase;
  const paidState = isAcknowledged ? "finished" : "unfinished";
  const state = purchaseState === PlayPurchaseState.PURCHASED ? paidState : "pending";
  return { id: purchaseToken, proof: purchaseToken, state };
}

function toPurchaseResult(purchase: StorePurchase | undefined): PurchaseResult {
  if (!purchase) return { status: "refused" };
  return purchase.state === "pending"
    ? { status: "pending" }
    : { status: "purchased", purchase };
}

export function createPlayBilling(play: PlayBillingModule): Billing {
  let connection: Promise<void> | undefined;

  /** Callers share one attempt. After the first success the library reconnects by itself. */
  function connectOnce(): Promise<void> {
    connection ??= play
      .startConnection()
      .then((responseCode) => assertSuccess("startConnection", responseCode))
      .catch((error: unknown) => {
        connection = undefined;
        throw error;
      });
    return connection;
  }

  /** Promotional offers are skipped: the price shown is the price charged. */
  async function getBasePlans(): Promise<(PlayOffer & { period: BillingPeriod })[]> {
    await connectOnce();
    const { responseCode, offers } = await play.queryOffers(Object.values(PRODUCT_IDS));
    assertSuccess("queryOffers", responseCode);
    return BILLING_PERIODS.flatMap((period) => {
      const basePlan = offers.find(
        (offer) =>
          offer.productId === PRODUCT_IDS[period] &&
          offer.offerId === null &&
          offer.billingPeriod === ISO_DURATIONS[period],
      );
      return basePlan ? [{ ...basePlan, period }] : [];
    });
  }

  async function getPurchases(): Promise<StorePurchase[]> {
    await connectOnce();
    const { responseCode, purchases } = await play.queryPurchases();
    assertSuccess("queryPurchases", responseCode);
    return purchases.map(toPurchase);
  }

  function runBillingFlow(offer: PlayOffer, accountId: string) {
    let subscription: { remove(): void };
    return new Promise<PlayPurchasesResult>((resolve, reject) => {
      subscription = play.addListener("onPurchasesUpdated", resolve);
      play
        .launchBillingFlow(offer.productId, offer.offerToken, accountId)
        .then((code) => {
          if (code !== PlayResponseCode.OK)
            resolve({ responseCode: code, purchases: [] });
        }, reject);
    }).finally(() => subscription.remove());
  }

  async function purchasePlan(
    planId: string,
    accountId: string,
  ): Promise<PurchaseResult> {
    const offer = (await getBasePlans()).find(({ productId }) => productId === planId);
    if (!offer) return { status: "refused" };
    const { responseCode, purchases } = await runBillingFlow(offer, accountId);
    switch (responseCode) {
      case PlayResponseCode.OK:
        return toPurchaseResult(purchases.map(toPurchase)[0]);
      case PlayResponseCode.ITEM_ALREADY_OWNED:
        return toPurchaseResult((await getPurchases())[0]);
      case PlayResponseCode.USER_CANCELED:
        return { status: "cancelled" };
      case PlayResponseCode.SERVICE_DISCONNECTED:
      case PlayResponseCode.SERVICE_UNAVAILABLE:
      case PlayResponseCode.NETWORK_ERROR:
        return { status: "unreachable" };
      default:
        return { status: "refused" };
    }
  }

  return {
    store: "android",

    async getPlans() {
      return (await getBasePlans()).map((basePlan) => ({
        id: basePlan.productId,
        period: basePlan.period,
        displayPrice: basePlan.formattedPrice,
        price: basePlan.priceAmountMicros / MICROS_PER_UNIT,
        currencyCode: basePlan.priceCurrencyCode,
      }));
    },

    purchase: (planId, accountId) =>
      purchasePlan(planId, accountId).catch(() => ({ status: "unreachable" })),

    restore: () =>
      getPurchases().then(
        (purchases) => ({ status: "restored", purchases }),
        () => ({ status: "unreachable" }),
      ),

    manageUrl: () => "https://play.google.com/store/account/subscriptions",

    currentEntitlement: getPurchases,

    // The server acknowledges Play purchases.
    finishPurchase: () => Promise.resolve(),

    onPurchasesChange(listener) {
      const subscription = play.addListener("onPurchasesUpdated", ({ purchases }) => {
        if (purchases.length > 0) listener();
      });
      return () => subscription.remove();
    },
  };
}
