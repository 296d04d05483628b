import {
  PRODUCT_IDS,
  type Billing,
  type Plan,
  type PurchaseResult,
  type RestoreResult,
  type StoreName,
  type StorePurchase,
} from "@/services/billing/billing";

export const FAKE_BILLING_MODES = [
  "succeed",
  "fail",
  "cancel",
  "pending",
  "unreachable",
] as const;

export type FakeBillingMode = (typeof FAKE_BILLING_MODES)[number];

const PLANS: Plan[] = [
  {
    id: PRODUCT_IDS.year,
    period: "year",
    displayPrice: "$39.99",
    price: 39.99,
    currencyCode: "USD",
  },
  {
    id: PRODUCT_IDS.month,
    period: "month",
    displayPrice: "$5.99",
    price: 5.99,
    currencyCode: "USD",
  },
];

/** A store that behaves as `mode` says. Only the dev server accepts its proofs. */
export class FakeBilling implements Billing {
  readonly store: StoreName = "ios";
  mode: FakeBillingMode = "succeed";
  purchases: StorePurchase[] = [];
  private readonly listeners = new Set<() => void>();

  async getPlans(): Promise<Plan[]> {
    this.assertReachable();
    return PLANS;
  }

  async purchase(planId: string, accountId: string): Promise<PurchaseResult> {
    if (this.mode === "fail") return { status: "refused" };
    if (this.mode === "cancel") return { status: "cancelled" };
    if (this.mode === "unreachable") return { status: "unreachable" };

    const id = `fake-${Math.random().toString(36).slice(2)}`;
    const purchase: StorePurchase = {
      id,
      proof: JSON.stringify({
        purchase_id: id,
        product_id: planId,
        account_id: accountId,
      }),
      state: this.mode === "pending" ? "pending" : "unfinished",
    };
    this.purchases = [purchase];
    return this.mode === "pending"
      ? { status: "pending" }
      : { status: "purchased", purchase };
  }

  async restore(): Promise<RestoreResult> {
    if (this.mode === "cancel") return { status: "cancelled" };
    if (this.mode === "unreachable") return { status: "unreachable" };
    return { status: "restored", purchases: this.purchases };
  }

  manageUrl(): string {
    return "https://apps.apple.com/account/subscriptions";
  }

  async currentEntitlement(): Promise<StorePurchase[]> {
    this.assertReachable();
    return this.purchases;
  }

  async finishPurchase({ id }: StorePurchase): Promise<void> {
    this.purchases = this.purchases.map((purchase) =>
      purchase.id === id ? { ...purchase, state: "finished" } : purchase,
    );
  }

  onPurchasesChange(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  setMode(mode: FakeBillingMode): void {
    this.mode = mode;
  }

  /** Completes a pending purchase, as a parent's approval or a cash payment does. */
  approvePendingPurchase(): void {
    this.purchases = this.purchases.map((purchase) =>
      purchase.state === "pending" ? { ...purchase, state: "unfinished" } : purchase,
    );
    this.listeners.forEach((listener) => listener());
  }

  private assertReachable(): void {
    if (this.mode === "unreachable")
      throw new Error('FakeBilling.mode is "unreachable".');
  }
}
