import { useAppSelector } from "@/hooks/redux";
import { premiumApi } from "@/store/api/premium";
import { selectIsPremium } from "@/store/home-selectors";

/** Returns true during the store's grace period, after which Premium ends. */
export function useHasPaymentFailed(): boolean {
  const isPremium = useAppSelector(selectIsPremium);
  const { currentData } = premiumApi.useGetPremiumStatusQuery(undefined, {
    skip: !isPremium,
  });
  return currentData?.subscription?.renewal_status === "payment_failed";
}
