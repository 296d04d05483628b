import { calculateSavingPercent, formatMonthlyEquivalent } from "@/lib/prices";
import type { Plan } from "@/services/billing/billing";

function buildYearlyPlan(price: number, currencyCode: string): Plan {
  return { id: "yearly", period: "year", displayPrice: "", price, currencyCode };
}

test("the monthly equivalent follows the currency's minor unit", () => {
  expect(formatMonthlyEquivalent(buildYearlyPlan(5000, "JPY"), "en")).toBe("¥417");
});

test("no monthly equivalent is shown for an unknown currency", () => {
  expect(formatMonthlyEquivalent(buildYearlyPlan(39.99, "XXX"), "en")).toBeNull();
});

test.each([
  [60.5, 49],
  [120, null],
  [130, null],
])("%d a year against 10 a month saves %s percent", (yearlyPrice, expected) => {
  const yearlyPlan = buildYearlyPlan(yearlyPrice, "USD");
  const monthlyPlan: Plan = { ...yearlyPlan, period: "month", price: 10 };

  expect(calculateSavingPercent(yearlyPlan, [yearlyPlan, monthlyPlan])).toBe(expected);
});
