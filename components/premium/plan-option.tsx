import type { ReactNode } from "react";
import { View } from "react-native";

import { RadioOption } from "@/components/ui/radio-option";
import { Text } from "@/components/ui/text";
import { useIsSingleColumn } from "@/hooks/use-text-scale";
import { useTranslation } from "@/hooks/use-translation";
import { formatMonthlyEquivalent } from "@/lib/prices";
import type { Plan } from "@/services/billing/billing";

type Props = {
  plan: Plan;
  savingPercent: number | null;
  isSelected: boolean;
  onSelect: () => void;
};

/** The billed amount is the most prominent price, as App Review requires. */
export function PlanOption({
  plan,
  savingPercent,
  isSelected,
  onSelect,
}: Props): ReactNode {
  const { language, translate } = useTranslation();
  const isSingleColumn = useIsSingleColumn();
  const name = translate(`premium.plans.${plan.period}`);
  const period = translate(`premium.plans.per.${plan.period}`);
  const monthlyEquivalent = formatMonthlyEquivalent(plan, language);
  const detail = monthlyEquivalent
    ? translate("premium.plans.monthlyEquivalent", { price: monthlyEquivalent })
    : translate(`premium.billed.${plan.period}`);
  const saving =
    savingPercent === null
      ? null
      : translate("premium.plans.saving", { percent: savingPercent });
  return (
    <RadioOption
      label={[name, `${plan.displayPrice} ${period}`, detail, saving]
        .filter(Boolean)
        .join(", ")}
      isSelected={isSelected}
      onSelect={onSelect}
    >
      <View className={isSingleColumn ? "gap-1" : "flex-row items-center gap-3"}>
        <View className={isSingleColumn ? "" : "flex-1"}>
          <View className="flex-row flex-wrap items-center gap-x-2">
            <Text weight="medium">{name}</Text>
            {saving !== null && (
              <View className="shrink rounded-xl bg-primary px-2">
                <Text variant="caption" weight="medium" color="on-primary">
                  {saving}
                </Text>
              </View>
            )}
          </View>
          <Text variant="caption" color="muted-foreground">
            {detail}
          </Text>
        </View>
        <View
          className={
            isSingleColumn ? "flex-row flex-wrap items-baseline gap-x-2" : "items-end"
          }
        >
          <Text variant="heading">{plan.displayPrice}</Text>
          <Text variant="caption" color="muted-foreground">
            {period}
          </Text>
        </View>
      </View>
    </RadioOption>
  );
}
