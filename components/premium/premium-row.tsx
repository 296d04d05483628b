import { useRouter } from "expo-router";
import type { ReactNode } from "react";

import { Row, RowGroup } from "@/components/ui/row";
import { useAppSelector } from "@/hooks/redux";
import { useHasPaymentFailed } from "@/hooks/use-has-payment-failed";
import { useTranslation } from "@/hooks/use-translation";
import { selectIsPremium } from "@/store/home-selectors";

export function PremiumRow(): ReactNode {
  const router = useRouter();
  const { translate } = useTranslation();
  const isPremium = useAppSelector(selectIsPremium);
  const subscriberKey = useHasPaymentFailed()
    ? "premium.paymentProblem.title"
    : "premium.row.active";
  return (
    <RowGroup>
      <Row
        icon="sparkles"
        label={translate("premium.title")}
        detail={translate(isPremium ? subscriberKey : "premium.row.free")}
        onPress={() => router.navigate("/premium")}
      />
    </RowGroup>
  );
}
