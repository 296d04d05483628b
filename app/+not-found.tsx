import { useRouter } from "expo-router";
import type { ReactNode } from "react";

import { Companion } from "@/components/companion/companion";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/screen";
import { useHomePath } from "@/hooks/use-home-path";
import { useTranslation } from "@/hooks/use-translation";

export default function NotFoundScreen(): ReactNode {
  const { translate } = useTranslation();
  const router = useRouter();
  const homePath = useHomePath();
  return (
    <Screen>
      <EmptyState
        illustration={<Companion mood="thinking" size={160} />}
        title={translate("common.notFoundTitle")}
        message={translate("common.notFoundMessage")}
      >
        <Button
          label={translate("common.backToHome")}
          onPress={() => router.dismissTo(homePath)}
        />
      </EmptyState>
    </Screen>
  );
}
