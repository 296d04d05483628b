import type { ReactNode } from "react";
import { View } from "react-native";

import { ManageSubscriptionLink } from "@/components/premium/manage-subscription-link";
import { OutcomeNotice } from "@/components/premium/outcome-notice";
import { PlanPicker } from "@/components/premium/plan-picker";
import { FreeBenefits, PremiumBenefits } from "@/components/premium/premium-benefits";
import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { usePurchaseFlow } from "@/hooks/use-purchase-flow";
import { useServices } from "@/hooks/use-services";
import { useTranslation } from "@/hooks/use-translation";
import type { PremiumStatusResponse } from "@/store/api/generated";

export function Paywall({ status }: { status: PremiumStatusResponse }): ReactNode {
  const { translate } = useTranslation();
  const { billing } = useServices();
  const flow = usePurchaseFlow();
  const isPurchasable = status.purchasable_stores.includes(billing.store);
  return (
    <>
      <PremiumBenefits status={status} />
      <FreeBenefits />
      {!isPurchasable && <Notice message={translate("premium.unavailable")} />}
      {isPurchasable && flow.outcome !== "pending" ? (
        <PlanPicker flow={flow} />
      ) : (
        <OutcomeNotice outcome={flow.outcome} />
      )}
      <View className="-mx-4 flex-row flex-wrap justify-center">
        <Button
          variant="link"
          label={translate("premium.restore")}
          isLoading={flow.runningOperation === "restore"}
          onPress={flow.startRestore}
        />
        <ManageSubscriptionLink />
      </View>
    </>
  );
}
