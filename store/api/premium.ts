import type { Services } from "@/services";
import type { Plan } from "@/services/billing/billing";

import { generatedApi } from "./generated";

export const premiumApi = generatedApi
  .enhanceEndpoints({
    endpoints: {
      getPremiumStatus: { providesTags: ["Premium"] },
      submitPurchase: { invalidatesTags: (status) => (status ? ["Home"] : []) },
    },
  })
  .injectEndpoints({
    endpoints: (build) => ({
      getPlans: build.query<Plan[], void>({
        queryFn: (_argument, { extra }) =>
          (extra as Services).billing.getPlans().then(
            (plans) => ({ data: plans }),
            () => ({ error: { code: "store_unavailable", status: null } }),
          ),
      }),
    }),
  });
