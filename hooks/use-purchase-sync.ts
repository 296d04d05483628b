import { useEffect } from "react";

import { useAppDispatch, useAppSelector } from "@/hooks/redux";
import { useServices } from "@/hooks/use-services";
import { selectIsPremium } from "@/store/home-selectors";
import { syncPurchases } from "@/store/purchase-thunks";
import { selectIsActive } from "@/store/slices/device";

/** Syncs on sign-in, launch, foreground and reconnection, and when Premium lapses. */
export function usePurchaseSync(): void {
  const dispatch = useAppDispatch();
  const { billing } = useServices();
  const isPremium = useAppSelector(selectIsPremium);
  const isActive = useAppSelector(selectIsActive);

  useEffect(() => {
    if (!isActive) {
      return;
    }
    void dispatch(syncPurchases());
    return billing.onPurchasesChange(() => void dispatch(syncPurchases()));
  }, [billing, dispatch, isActive, isPremium]);
}
