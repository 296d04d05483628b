import type { ReactNode } from "react";

import { Button, type ButtonVariant } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { useLinkOpener } from "@/hooks/use-link-opener";
import { useServices } from "@/hooks/use-services";
import { useTranslation } from "@/hooks/use-translation";
import { premiumApi } from "@/store/api/premium";

/** Opens this phone's store subscriptions, unless the subscription is in the other store. */
export function ManageSubscriptionLink({
  variant = "link",
}: {
  variant?: ButtonVariant;
}): ReactNode {
  const { translate } = useTranslation();
  const { billing } = useServices();
  const { openLink, failureMessage } = useLinkOpener();
  const source = premiumApi.useGetPremiumStatusQuery().data?.subscription?.source;

  if (source && source !== billing.store) {
    return <Notice message={translate("premium.subscription.otherStore")} />;
  }
  return (
    <>
      <Button
        variant={variant}
        label={translate("premium.manage")}
        onPress={() => openLink(billing.manageUrl())}
      />
      {failureMessage ? <Notice kind="error" message={failureMessage} /> : null}
    </>
  );
}
