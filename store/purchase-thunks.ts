import { getErrorCode } from "@/lib/api-error";
import type { StorePurchase } from "@/services/billing/billing";
import type { AppThunk } from "@/store";
import { premiumApi } from "@/store/api/premium";
import { selectIsPremium } from "@/store/home-selectors";

/** What became of reporting a purchase to the server, most significant first. */
const DELIVERY_OUTCOMES = [
  "subscribed",
  // Paid, but the server could not be reached or could not reach the store.
  "unconfirmed",
  "ownedByOtherAccount",
  "pending",
  "invalid",
  "notFound",
] as const;

type DeliveryOutcome = (typeof DELIVERY_OUTCOMES)[number];

export type PurchaseOutcome = DeliveryOutcome | "cancelled" | "refused" | "unreachable";

function submitPurchase(purchase: StorePurchase): AppThunk<Promise<DeliveryOutcome>> {
  return async (dispatch, _getState, { billing }) => {
    const request = { store: billing.store, proof: purchase.proof };
    try {
      const status = await dispatch(
        premiumApi.endpoints.submitPurchase.initiate(request, { track: false }),
      ).unwrap();
      await dispatch(
        premiumApi.util.upsertQueryData("getPremiumStatus", undefined, status),
      );
      return status.subscription ? "subscribed" : "notFound";
    } catch (error) {
      switch (getErrorCode(error)) {
        case "purchase_owned_by_other_account":
          return "ownedByOtherAccount";
        case "purchase_invalid":
          return "invalid";
        default:
          return "unconfirmed";
      }
    }
  };
}

/** A purchase stays unfinished, so the store keeps reporting it, until the server has it. */
function deliverPurchases(
  purchases: StorePurchase[],
): AppThunk<Promise<DeliveryOutcome>> {
  return async (dispatch, _getState, { billing }) => {
    const outcomes = new Set<DeliveryOutcome>();
    for (const purchase of purchases) {
      const outcome =
        purchase.state === "pending"
          ? "pending"
          : await dispatch(submitPurchase(purchase));
      if (["subscribed", "ownedByOtherAccount", "notFound"].includes(outcome)) {
        await billing.finishPurchase(purchase);
      }
      outcomes.add(outcome);
    }
    return DELIVERY_OUTCOMES.find((outcome) => outcomes.has(outcome)) ?? "notFound";
  };
}

/** Delivers what the store account already owns first, so that nobody pays twice. */
export function purchasePlan(planId: string): AppThunk<Promise<PurchaseOutcome>> {
  return async (dispatch, getState, { billing }) => {
    const { user } = getState().session;
    if (!user) {
      throw new Error("purchasePlan requires a signed-in user.");
    }
    const ownedPurchases = await billing.currentEntitlement().catch(() => null);
    if (!ownedPurchases) {
      return "unreachable";
    }
    const ownedOutcome = await dispatch(deliverPurchases(ownedPurchases));
    if (ownedOutcome !== "notFound") {
      return ownedOutcome;
    }
    const result = await billing.purchase(planId, user.id);
    return result.status === "purchased"
      ? dispatch(deliverPurchases([result.purchase]))
      : result.status;
  };
}

export function restorePurchases(): AppThunk<Promise<PurchaseOutcome>> {
  return async (dispatch, _getState, { billing }) => {
    const result = await billing.restore();
    return result.status === "restored"
      ? dispatch(deliverPurchases(result.purchases))
      : result.status;
  };
}

/** Completes interrupted purchases, and reports renewals that the server has missed. */
export function syncPurchases(): AppThunk<Promise<DeliveryOutcome>> {
  return async (dispatch, getState, { billing }) => {
    // An unreachable store is asked again when the app next comes to the foreground.
    const purchases = await billing.currentEntitlement().catch(() => []);
    const isPremium = selectIsPremium(getState());
    return dispatch(
      deliverPurchases(
        purchases.filter(({ state }) => state !== "finished" || !isPremium),
      ),
    );
  };
}
