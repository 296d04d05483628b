import { formatMonthlyEquivalent } from "@/lib/prices";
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
