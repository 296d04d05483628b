import type { AppStoreBillingModule, AppStoreTransaction } from "@/modules/store-billing";

import {
  BILLING_PERIODS,
  type Billing,
  PRODUCT_IDS,
  type StorePurchase,
} from "./billing";

const PURCHASE_STATUSES = {
  pending: "pending",
  userCancelled: "cancelled",
  networkError: "unreachable",
  failed: "refused",
} as const;

function toPurchase(
  transaction: AppStoreTransaction,
  state: StorePurchase["state"],
): StorePurchase {
  return { id: transaction.id, proof: transaction.jwsRepresentation, state };
}

export function createAppStoreBilling(storeKit: AppStoreBillingModule): Billing {
  async function getPurchases(): Promise<StorePurchase[]> {
    const [unfinished, current] = await Promise.all([
      storeKit.getUnfinishedTransactions(),
      storeKit.getCurrentEntitlements(),
    ]);
    const unfinishedIds = new Set(unfinished.map(({ id }) => id));
    const finished = current.filter(({ id }) => !unfinishedIds.has(id));
    return [
      ...unfinished.map((transaction) => toPurchase(transaction, "unfinished")),
      ...finished.map((transaction) => toPurchase(transaction, "finished")),
    ];
  }

  return {
    store: "ios",

    async getPlans() {
      const products = await storeKit.getProducts(Object.values(PRODUCT_IDS));
      return BILLING_PERIODS.flatMap((period) => {
        const product = products.find(({ id }) => id === PRODUCT_IDS[period]);
        return product ? [{ ...product, period }] : [];
      });
    },

    async purchase(planId, accountId) {
      const result = await storeKit.purchase(planId, accountId);
      return result.status === "success"
        ? { status: "purchased", purchase: toPurchase(result.transaction, "unfinished") }
        : { status: PURCHASE_STATUSES[result.status] };
    },

    async restore() {
      const status = await storeKit.sync();
      if (status === "success") {
        return { status: "restored", purchases: await getPurchases() };
      }
      return { status: status === "userCancelled" ? "cancelled" : "unreachable" };
    },

    manageUrl: () => "https://apps.apple.com/account/subscriptions",

    currentEntitlement: getPurchases,

    finishPurchase: (purchase) => storeKit.finishTransaction(purchase.id),

    onPurchasesChange(listener) {
      const subscription = storeKit.addListener("onTransactionUpdate", listener);
      return () => subscription.remove();
    },
  };
}
