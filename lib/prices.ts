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

/** Returns the whole percent that `plan` saves over a year of the monthly plan, or null. */
export function calculateSavingPercent(plan: Plan, plans: Plan[]): number | null {
  const monthlyPlan = plans.find(({ period }) => period === "month");
  if (plan.period !== "year" || !monthlyPlan) {
    return null;
  }
  const percent = Math.floor(
    100 - (100 * plan.price) / (monthlyPlan.price * MONTHS_PER_YEAR),
  );
  return percent > 0 ? percent : null;
}
