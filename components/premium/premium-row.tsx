import { useRouter } from "expo-router";
import type { ReactNode } from "react";

import { Row, RowGroup } from "@/components/ui/row";
import { useAppSelector } from "@/hooks/redux";
import { useTranslation } from "@/hooks/use-translation";
import { selectIsPremium } from "@/store/home-selectors";

export function PremiumRow(): ReactNode {
  const router = useRouter();
  const { translate } = useTranslation();
  const isPremium = useAppSelector(selectIsPremium);
  return (
    <RowGroup>
      <Row
        icon="sparkles"
        label={translate("premium.title")}
        detail={translate(isPremium ? "premium.row.active" : "premium.row.free")}
        onPress={() => router.navigate("/premium")}
      />
    </RowGroup>
  );
}
