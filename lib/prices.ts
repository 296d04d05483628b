import type { Plan } from "@/services/billing/billing";
import type { Language } from "@/store/api/generated";

const MONTHS_PER_YEAR = 12;
/** ISO 4217's "no currency". StoreKit on iOS 15 may not know the storefront's currency. */
const UNKNOWN_CURRENCY_CODE = "XXX";

/** Returns a twelfth of a yearly plan's price, or null if there is none to show. */
export function formatMonthlyEquivalent(plan: Plan, language: Language): string | null {
  const { period, price, currencyCode } = plan;
  if (period !== "year" || !currencyCode || currencyCode === UNKNOWN_CURRENCY_CODE) {
    return null;
  }
  return new Intl.NumberFormat(language, {
    style: "currency",
    currency: currencyCode,
  }).format(price / MONTHS_PER_YEAR);
}
