import type { ReactNode } from "react";

import { Companion } from "@/components/companion/companion";
import { StreakCard } from "@/components/streak/streak-card";
import { Button } from "@/components/ui/button";
import { Sheet } from "@/components/ui/sheet";
import { StatTile, StatTileRow } from "@/components/ui/stat-tile";
import { Text } from "@/components/ui/text";
import { useTranslation } from "@/hooks/use-translation";
import type { HomeView } from "@/store/home-selectors";

type Props = { home: HomeView; onClose: () => void };

export function StreakSheet({ home, onClose }: Props): ReactNode {
  const { translate } = useTranslation();
  const { current, best } = home.streak;
  return (
    <Sheet
      title={translate("streak.title")}
      leading={<Companion mood="wave" size={56} streak={current} />}
      onClose={onClose}
    >
      <StreakCard
        streak={current}
        today={home.today}
        completedDates={home.completedDates}
      />
      {best > current && (
        <StatTileRow>
          <StatTile
            icon="ribbon"
            iconColor="flame"
            value={translate("common.days", { count: best })}
            label={translate("progress.bestStreak")}
          />
        </StatTileRow>
      )}
      <Text color="muted-foreground">{translate("streak.rule")}</Text>
      <Button label={translate("common.done")} onPress={onClose} />
    </Sheet>
  );
}
