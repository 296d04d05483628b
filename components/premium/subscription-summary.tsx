import { parseISO } from "date-fns/parseISO";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useTranslation } from "@/hooks/use-translation";
import { getLocalDate } from "@/lib/device-time";
import { formatLocalDate } from "@/lib/format";
import { BILLING_PERIODS, PRODUCT_IDS } from "@/services/billing/billing";
import type { SubscriptionResponse } from "@/store/api/generated";

export function SubscriptionSummary({
  subscription,
}: {
  subscription: SubscriptionResponse;
}): ReactNode {
  const { language, translate } = useTranslation();
  const hasPaymentFailed = subscription.renewal_status === "payment_failed";
  const title = translate(
    hasPaymentFailed ? "premium.paymentProblem.title" : "premium.subscription.title",
  );
  useAnnouncement(title);
  const period = BILLING_PERIODS.find(
    (candidate) => PRODUCT_IDS[candidate] === subscription.product_id,
  );
  const expiryDate =
    subscription.expires_at && getLocalDate(parseISO(subscription.expires_at));
  return (
    <View
      accessible
      className={`items-center gap-1.5 rounded-card p-5 ${hasPaymentFailed ? "bg-streak-tint" : "bg-primary-tint"}`}
    >
      <Icon
        name={hasPaymentFailed ? "alert-circle" : "checkmark-circle"}
        size={40}
        color={hasPaymentFailed ? "streak" : "primary"}
      />
      <Text variant="heading" isCentered>
        {title}
      </Text>
      {period && (
        <Text weight="medium" color="muted-foreground" isCentered className="-mt-1">
          {translate(`premium.subscription.plans.${period}`)}
        </Text>
      )}
      {expiryDate ? (
        <Text isCentered>
          {translate(`premium.subscription.${subscription.renewal_status}`, {
            date: formatLocalDate(expiryDate, language, {
              year: "numeric",
              month: "long",
              day: "numeric",
            }),
          })}
        </Text>
      ) : null}
    </View>
  );
}
