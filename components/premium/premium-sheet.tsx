import type { ReactNode } from "react";

import { Companion } from "@/components/companion/companion";
import { LegalLinks } from "@/components/premium/legal-links";
import { ManageSubscriptionLink } from "@/components/premium/manage-subscription-link";
import { Paywall } from "@/components/premium/paywall";
import { PremiumBenefits } from "@/components/premium/premium-benefits";
import { SubscriptionSummary } from "@/components/premium/subscription-summary";
import { Button } from "@/components/ui/button";
import { ErrorState } from "@/components/ui/error-state";
import { SheetSurface } from "@/components/ui/sheet";
import { Skeleton } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { useTranslation } from "@/hooks/use-translation";
import { premiumApi } from "@/store/api/premium";

type Props = { onClose: () => void };

function PremiumContent({ onClose }: Props): ReactNode {
  const { translate } = useTranslation();
  const {
    data: status,
    error,
    isFetching,
    refetch,
  } = premiumApi.useGetPremiumStatusQuery(undefined, { refetchOnMountOrArgChange: true });

  if (!status) {
    return error ? (
      <ErrorState error={error} isRetrying={isFetching} onRetry={refetch} />
    ) : (
      <Skeleton heights={[98, 100, 70, 70, 36, 56, 48]} />
    );
  }
  if (!status.subscription) {
    return <Paywall status={status} />;
  }
  return (
    <>
      <SubscriptionSummary subscription={status.subscription} />
      <PremiumBenefits status={status} />
      <Text variant="caption" color="muted-foreground" isCentered>
        {translate("premium.subscription.keepLessons")}
      </Text>
      <ManageSubscriptionLink />
      <Button label={translate("common.done")} onPress={onClose} />
    </>
  );
}

export function PremiumSheet({ onClose }: Props): ReactNode {
  const { translate } = useTranslation();
  return (
    <SheetSurface
      title={translate("premium.title")}
      leading={<Companion mood="cheer" size={72} />}
      onClose={onClose}
    >
      <PremiumContent onClose={onClose} />
      <LegalLinks />
    </SheetSurface>
  );
}
