import type { ReactNode } from "react";

import { Companion } from "@/components/companion/companion";
import { ManageSubscriptionLink } from "@/components/premium/manage-subscription-link";
import { Paywall } from "@/components/premium/paywall";
import { PremiumBenefits } from "@/components/premium/premium-benefits";
import { SubscriptionSummary } from "@/components/premium/subscription-summary";
import { Button } from "@/components/ui/button";
import { ErrorState } from "@/components/ui/error-state";
import { LegalLinks } from "@/components/ui/legal-links";
import { SheetSurface } from "@/components/ui/sheet";
import { Skeleton } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { useAppSelector } from "@/hooks/redux";
import { useTranslation } from "@/hooks/use-translation";
import type { PremiumStatusResponse } from "@/store/api/generated";
import { premiumApi } from "@/store/api/premium";
import { selectIsPremium } from "@/store/home-selectors";

type Props = { onClose: () => void };

function PremiumContent({
  status,
  onClose,
}: Props & { status: PremiumStatusResponse }): ReactNode {
  const { translate } = useTranslation();
  if (!status.subscription) {
    return <Paywall status={status} />;
  }
  const hasPaymentFailed = status.subscription.renewal_status === "payment_failed";
  return (
    <>
      <SubscriptionSummary subscription={status.subscription} />
      <PremiumBenefits status={status} />
      <Text variant="caption" color="muted-foreground" isCentered>
        {translate("premium.subscription.keepLessons")}
      </Text>
      <ManageSubscriptionLink variant={hasPaymentFailed ? "primary" : "link"} />
      <Button
        label={translate("common.done")}
        variant={hasPaymentFailed ? "secondary" : "primary"}
        onPress={onClose}
      />
    </>
  );
}

export function PremiumSheet({ onClose }: Props): ReactNode {
  const { translate } = useTranslation();
  const {
    data: status,
    error,
    isFetching,
    refetch,
  } = premiumApi.useGetPremiumStatusQuery(undefined, { refetchOnMountOrArgChange: true });
  const isPremiumOnHome = useAppSelector(selectIsPremium);
  const isPremium = status ? status.subscription !== null : isPremiumOnHome;
  const hasPaymentFailed = status?.subscription?.renewal_status === "payment_failed";
  const isUnavailable = !status && !!error;
  return (
    <SheetSurface
      // A purchase reopens the sheet, so that its confirmation is not scrolled out of view.
      key={String(isPremium)}
      title={translate("premium.title")}
      leading={
        !isUnavailable && (
          <Companion mood={hasPaymentFailed ? "idle" : "cheer"} size={72} />
        )
      }
      onClose={onClose}
    >
      {status ? (
        <PremiumContent status={status} onClose={onClose} />
      ) : error ? (
        <ErrorState error={error} isRetrying={isFetching} onRetry={refetch} />
      ) : (
        <Skeleton heights={[98, 100, 70, 70, 36, 56, 48]} />
      )}
      <LegalLinks />
    </SheetSurface>
  );
}
