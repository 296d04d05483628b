import { useState } from "react";

import { useAppDispatch } from "@/hooks/redux";
import type { AppThunk } from "@/store";
import {
  purchasePlan,
  restorePurchases,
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
