export type StoreName = "ios" | "android";

export type BillingPeriod = "year" | "month";

/** The subscription products, as they are named in App Store Connect and Play Console. */
export const PRODUCT_IDS = {
  year: "dayleaf_premium_yearly",
  month: "dayleaf_premium_monthly",
} as const satisfies Record<BillingPeriod, string>;

export const BILLING_PERIODS: readonly BillingPeriod[] = ["year", "month"];

export interface Plan {
  /** The store's product id. */
  id: string;
  period: BillingPeriod;
  /** Formatted by the store, in the currency of the user's storefront. */
  displayPrice: string;
  price: number;
  currencyCode: string;
}

export interface StorePurchase {
  /** Apple's transaction id or Play's purchase token. */
  id: string;
  /** What the server verifies: a signed transaction or a purchase token. */
  proof: string;
  /** `unfinished`: paid, but the store has not been told that it was delivered. */
  state: "pending" | "unfinished" | "finished";
}

export type PurchaseResult =
  | { status: "purchased"; purchase: StorePurchase }
  | { status: "pending" | "cancelled" | "refused" | "unreachable" };

export type RestoreResult =
  | { status: "restored"; purchases: StorePurchase[] }
  | { status: "cancelled" | "unreachable" };

/** The device's app store. It only reports purchases; the server grants Premium. */
export interface Billing {
  readonly store: StoreName;
  /** Rejects if the store is unreachable. */
  getPlans(): Promise<Plan[]>;
  /** `accountId` is the user's id, which the store records in the purchase. */
  purchase(planId: string, accountId: string): Promise<PurchaseResult>;
  /** May ask for the store password, so call it only on a user's request. */
  restore(): Promise<RestoreResult>;
  manageUrl(): string;
  /** The store account's current and unfinished purchases. Rejects if it is unreachable. */
  currentEntitlement(): Promise<StorePurchase[]>;
  /** Call only after the server has recorded the purchase. */
  finishPurchase(purchase: StorePurchase): Promise<void>;
  /** Reports changes outside `purchase`, such as an approval. Returns the unsubscriber. */
  onPurchasesChange(listener: () => void): () => void;
}
