import { buildHome } from "../support/fixtures";
import { createSignedInPhone } from "../support/test-phone";

export const SUBSCRIPTION = {
  product_id: "dayleaf_premium_monthly",
  source: "ios",
  expires_at: "2027-04-09T09:00:00Z",
  renewal_status: "renewing",
};

/** Returns a signed-in phone whose API grants Premium for any purchase. */
export async function createPhoneWithStore(statusOverrides = {}) {
  const phone = await createSignedInPhone();
  let status = {
    subscription: null,
    purchasable_stores: ["ios", "android"],
    max_extra_lessons_per_day: 20,
    max_questions_per_lesson: 20,
    ...statusOverrides,
  };
  phone.api.setRoute("GET /v1/premium", () => status);
  phone.api.setRoute("GET /v1/home", () =>
    buildHome({ is_premium: !!status.subscription }),
  );
  phone.api.setRoute(
    "POST /v1/purchases",
    () => (status = { ...status, subscription: SUBSCRIPTION }),
  );
  return phone;
}
