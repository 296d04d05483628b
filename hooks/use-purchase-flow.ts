import { useState } from "react";

import { useAppDispatch } from "@/hooks/redux";
import { useMountEffect } from "@/hooks/use-mount-effect";
import type { AppThunk } from "@/store";
import {
  purchasePlan,
  restorePurchases,
  syncPurchases,
  type PurchaseOutcome,
} from "@/store/purchase-thunks";

type Operation = "purchase" | "restore";

export type PurchaseFlow = {
  runningOperation: Operation | null;
  outcome: PurchaseOutcome | null;
  startPurchase: (planId: string) => void;
  startRestore: () => void;
};

export function usePurchaseFlow(): PurchaseFlow {
  const dispatch = useAppDispatch();
  const [runningOperation, setRunningOperation] = useState<Operation | null>(null);
  const [outcome, setOutcome] = useState<PurchaseOutcome | null>(null);

  // An earlier purchase that is still in progress must not look like no purchase.
  useMountEffect(async () => {
    const syncOutcome = await dispatch(syncPurchases()).catch(() => null);
    if (syncOutcome === "pending" || syncOutcome === "unconfirmed") {
      setOutcome((currentOutcome) => currentOutcome ?? syncOutcome);
    }
  });

  async function runOperation(
    operation: Operation,
    thunk: AppThunk<Promise<PurchaseOutcome>>,
  ): Promise<void> {
    if (runningOperation) {
      return;
    }
    setRunningOperation(operation);
    setOutcome(null);
    setOutcome(await dispatch(thunk).catch((): PurchaseOutcome => "unreachable"));
    setRunningOperation(null);
  }

  return {
    runningOperation,
    outcome,
    startPurchase: (planId) => void runOperation("purchase", purchasePlan(planId)),
    startRestore: () => void runOperation("restore", restorePurchases()),
  };
}
