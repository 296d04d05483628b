import { useRouter } from "expo-router";
import type { ReactNode } from "react";

import { Button } from "@/components/ui/button";
import { useHomePath } from "@/hooks/use-home-path";
import { useTranslation } from "@/hooks/use-translation";

export function BackToHomeButton(): ReactNode {
  const { translate } = useTranslation();
  const router = useRouter();
  const homePath = useHomePath();
  return (
    <Button
      label={translate("common.backToHome")}
      onPress={() => router.dismissTo(homePath)}
    />
  );
}
