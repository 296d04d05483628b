import type { ReactNode } from "react";

import { LeagueContent } from "@/components/league/league-content";
import { LeagueResultSheet } from "@/components/league/league-result-sheet";
import { ErrorState } from "@/components/ui/error-state";
import { Screen } from "@/components/ui/screen";
import { ScreenTitle } from "@/components/ui/screen-header";
import { Skeleton } from "@/components/ui/skeleton";
import { useLeague } from "@/hooks/use-league";
import { useTranslation } from "@/hooks/use-translation";

export default function LeagueScreen(): ReactNode {
  const { translate } = useTranslation();
  const { league, minutesLeft, error, isFetching, refetch } = useLeague();
  if (!league) {
    return (
      <Screen isTab>
        <ScreenTitle title={translate("common.tabs.league")} />
        {error ? (
          <ErrorState
            error={error}
            isRetrying={isFetching}
            onRetry={refetch}
            offlineMessage={translate("league.offlineMessage")}
          />
        ) : (
          <Skeleton heights={[100, 52, 48, 48, 48, 48, 48, 48]} />
        )}
      </Screen>
    );
  }
  return (
    <Screen isTab isScrollable={false}>
      <LeagueContent
        // A new week returns to the group, instead of keeping last week's friends' ranking.
        key={league.ends_at}
        league={league}
        minutesLeft={minutesLeft}
        error={error}
        onRefresh={refetch}
      />
      {league.last_result && (
        <LeagueResultSheet
          key={league.last_result.week_start}
          result={league.last_result}
        />
      )}
    </Screen>
  );
}
