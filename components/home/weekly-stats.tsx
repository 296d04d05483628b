import { useRouter } from "expo-router";
import type { ReactNode } from "react";

import { StatTile, StatTileRow } from "@/components/ui/stat-tile";
import { useTranslation } from "@/hooks/use-translation";
import type { HomeView } from "@/store/home-selectors";

export function WeeklyStats({ home }: { home: HomeView }): ReactNode {
  const { translate } = useTranslation();
  const router = useRouter();
  return (
    <StatTileRow>
      <StatTile
        icon="star"
        iconColor="flame"
        value={translate("common.pointsShort", { count: home.weeklyPoints })}
        label={translate("home.thisWeek")}
        onPress={() => router.navigate("/progress")}
      />
    </StatTileRow>
  );
}
