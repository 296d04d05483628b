import type { ReactNode } from "react";

import { Companion } from "@/components/companion/companion";
import { BackToHomeButton } from "@/components/ui/back-to-home-button";
import { EmptyState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/screen";
import { useTranslation } from "@/hooks/use-translation";

export default function NotFoundScreen(): ReactNode {
  const { translate } = useTranslation();
  return (
    <Screen>
      <EmptyState
        illustration={<Companion mood="thinking" size={160} />}
        title={translate("common.notFoundTitle")}
        message={translate("common.notFoundMessage")}
      >
        <BackToHomeButton />
      </EmptyState>
    </Screen>
  );
}
