import { useRouter } from "expo-router";
import type { ReactNode } from "react";

import { Companion } from "@/components/companion/companion";
import { HeroCard } from "@/components/home/hero-card";
import { Button } from "@/components/ui/button";
import { useTranslation } from "@/hooks/use-translation";

type Props = { isPremium: boolean; streak: number };

export function DayCompletedCard({ isPremium, streak }: Props): ReactNode {
  const { translate } = useTranslation();
  const router = useRouter();
  if (isPremium) {
    return (
      <HeroCard
        illustration={<Companion mood="idle" size={136} streak={streak} />}
        title={translate("home.premiumDoneTitle")}
        message={translate("home.premiumDoneMessage")}
      />
    );
  }
  return (
    <HeroCard
      illustration={<Companion mood="sleep" size={136} streak={streak} />}
      title={translate("home.comeBackTitle")}
      message={translate("home.comeBackMessage")}
    >
      <Button
        label={translate("home.seePremium")}
        variant="link"
        onPress={() => router.push("/premium")}
      />
    </HeroCard>
  );
}
