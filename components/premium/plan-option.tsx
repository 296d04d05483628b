import type { ReactNode } from "react";
import { View } from "react-native";

import { RadioOption } from "@/components/ui/radio-option";
import { Text } from "@/components/ui/text";
import { useIsSingleColumn } from "@/hooks/use-text-scale";
import { useTranslation } from "@/hooks/use-translation";
import { formatMonthlyEquivalent } from "@/lib/prices";
import type { Plan } from "@/services/billing/billing";

type Props = { plan: Plan; isSelected: boolean; onSelect: () => void };

/** The billed amount is the most prominent price, as App Review requires. */
export function PlanOption({ plan, isSelected, onSelect }: Props): ReactNode {
  const { language, translate } = useTranslation();
  const isSingleColumn = useIsSingleColumn();
  const name = translate(`premium.plans.${plan.period}`);
  const monthlyEquivalent = formatMonthlyEquivalent(plan, language);
  const detail = monthlyEquivalent
    ? translate("premium.plans.monthlyEquivalent", { price: monthlyEquivalent })
    : translate(`premium.billed.${plan.period}`);
  return (
    <RadioOption
      label={`${name}, ${plan.displayPrice}, ${detail}`}
      isSelected={isSelected}
      onSelect={onSelect}
    >
      <View className={isSingleColumn ? "gap-1" : "flex-row items-center gap-3"}>
        <View className={isSingleColumn ? "" : "flex-1"}>
          <Text weight="medium">{name}</Text>
          <Text variant="caption" color="muted-foreground">
            {detail}
          </Text>
        </View>
        <Text variant="heading">{plan.displayPrice}</Text>
      </View>
    </RadioOption>
  );
}
