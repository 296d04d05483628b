import { useRouter } from "expo-router";
import type { ReactNode } from "react";

import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { useHasPaymentFailed } from "@/hooks/use-has-payment-failed";
import { useTranslation } from "@/hooks/use-translation";

export function PaymentProblemNotice(): ReactNode {
  const { translate } = useTranslation();
  const router = useRouter();
  return (
    useHasPaymentFailed() && (
      <Notice
        kind="warning"
        icon="card"
        message={translate("premium.paymentProblem.message")}
      >
        <Button
          label={translate("premium.paymentProblem.action")}
          variant="secondary"
          isCompact
          onPress={() => router.navigate("/premium")}
        />
      </Notice>
    )
  );
}
