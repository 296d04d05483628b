import { useRouter } from "expo-router";
import type { ReactNode } from "react";

import { StatTile, StatTileRow } from "@/components/ui/stat-tile";
import { getLeagueTier } from "@/constants/league-tiers";
import { useCurrentUser } from "@/hooks/use-current-user";
import { useTranslation } from "@/hooks/use-translation";
import type { HomeView } from "@/store/home-selectors";

export function WeeklyStats({ home }: { home: HomeView }): ReactNode {
  const { translate } = useTranslation();
  const router = useRouter();
  const isLeagueEnabled = useCurrentUser().league_enabled;
  return (
    <StatTileRow>
      <StatTile
        icon="star"
        iconColor="flame"
        value={translate("common.pointsShort", { count: home.weeklyPoints })}
        label={translate("home.thisWeek")}
        onPress={() => router.navigate("/progress")}
      />
      {isLeagueEnabled && (
        <StatTile
          icon="trophy"
          iconColor="primary"
          value={
            home.leagueRank === null
              ? translate("league.unranked")
              : translate("league.rank", { rank: home.leagueRank })
          }
          label={translate(`league.names.${getLeagueTier(home.leagueTier).key}`)}
          onPress={() => router.navigate("/league")}
        />
      )}
    </StatTileRow>
  );
}
