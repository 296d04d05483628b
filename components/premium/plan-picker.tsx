import { useState, type ReactNode } from "react";
import { View } from "react-native";

import { OutcomeNotice } from "@/components/premium/outcome-notice";
import { PlanOption } from "@/components/premium/plan-option";
import { Button } from "@/components/ui/button";
import { Skeleton } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import type { PurchaseFlow } from "@/hooks/use-purchase-flow";
import { useTranslation } from "@/hooks/use-translation";
import { calculateSavingPercent } from "@/lib/prices";
import { premiumApi } from "@/store/api/premium";

export function PlanPicker({ flow }: { flow: PurchaseFlow }): ReactNode {
  const { translate } = useTranslation();
  const { data: plans = [], isFetching, refetch } = premiumApi.useGetPlansQuery();
  const [selectedPlanId, setSelectedPlanId] = useState<string>();
  const selectedPlan = plans.find(({ id }) => id === selectedPlanId) ?? plans[0];

  if (!selectedPlan) {
    return isFetching ? (
      <Skeleton heights={[70, 70, 36, 56]} />
    ) : (
      <>
        <OutcomeNotice outcome={flow.outcome ?? "unreachable"} />
        <Button label={translate("common.tryAgain")} onPress={refetch} />
      </>
    );
  }

  const isRetry = flow.outcome === "unconfirmed" || flow.outcome === "unreachable";
  return (
    <>
      <View
        role="radiogroup"
        accessibilityLabel={translate("premium.plans.label")}
        className="gap-2.5"
      >
        {plans.map((plan) => (
          <PlanOption
            key={plan.id}
            plan={plan}
            savingPercent={calculateSavingPercent(plan, plans)}
            isSelected={plan === selectedPlan}
            onSelect={() => flow.runningOperation ?? setSelectedPlanId(plan.id)}
          />
        ))}
      </View>
      <Text variant="caption" color="muted-foreground" isCentered>
        {translate(`premium.renewalTerms.${selectedPlan.period}`, {
          price: selectedPlan.displayPrice,
        })}
      </Text>
      <OutcomeNotice outcome={flow.outcome} />
      <Button
        label={translate(isRetry ? "common.tryAgain" : "premium.purchase")}
        isLoading={flow.runningOperation === "purchase"}
        isDisabled={flow.runningOperation === "restore"}
        onPress={() => flow.startPurchase(selectedPlan.id)}
      />
    </>
  );
}
