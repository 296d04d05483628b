import { useRouter } from "expo-router";
import type { ReactNode } from "react";

import { Companion } from "@/components/companion/companion";
import { HeroCard } from "@/components/home/hero-card";
import { Button } from "@/components/ui/button";
import { useTranslation } from "@/hooks/use-translation";

type Props = {
  /** `capped` is a Premium user who has had all of today's extra lessons. */
  variant: "free" | "premium" | "capped";
  streak: number;
  /** The actions of the `premium` variant. */
  children?: ReactNode;
};

export function DayCompletedCard({ variant, streak, children }: Props): ReactNode {
  const { translate } = useTranslation();
  const router = useRouter();
  if (variant === "premium") {
    return (
      <HeroCard
        illustration={<Companion mood="idle" size={136} streak={streak} />}
        isIllustrationKept
        title={translate("home.premiumDoneTitle")}
        message={translate("home.premiumDoneMessage")}
      >
        {children}
      </HeroCard>
    );
  }
  const isFree = variant === "free";
  return (
    <HeroCard
      illustration={<Companion mood="sleep" size={136} streak={streak} />}
      isIllustrationKept
      title={translate("home.comeBackTitle")}
      message={translate(isFree ? "home.comeBackMessage" : "home.cappedMessage")}
    >
      {isFree && (
        <Button
          label={translate("home.seePremium")}
          variant="link"
          onPress={() => router.navigate("/premium")}
        />
      )}
    </HeroCard>
  );
}
