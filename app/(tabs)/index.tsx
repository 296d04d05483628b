import type { ReactNode } from "react";

import { HomeContent } from "@/components/home/home-content";
import { StreakBadge } from "@/components/home/streak-badge";
import { ErrorState } from "@/components/ui/error-state";
import { Screen } from "@/components/ui/screen";
import { ScreenTitle } from "@/components/ui/screen-header";
import { Skeleton } from "@/components/ui/skeleton";
import { useAppSelector } from "@/hooks/redux";
import { useTranslation } from "@/hooks/use-translation";
import { useGetHomeQuery } from "@/store/api/daily-loop";
import { selectHomeView } from "@/store/home-selectors";

export default function HomeScreen(): ReactNode {
  const { translate } = useTranslation();
  const home = useAppSelector(selectHomeView);
  const dayPeriod = useAppSelector((state) => state.device.dayPeriod);
  const { error, isFetching, refetch } = useGetHomeQuery();
  return (
    <Screen isTab onRefresh={refetch}>
      <ScreenTitle
        title={translate(`home.periods.${dayPeriod}`)}
        action={home && <StreakBadge home={home} />}
      />
      {home && <HomeContent home={home} />}
      {!home && error && (
        <ErrorState error={error} isRetrying={isFetching} onRetry={refetch} />
      )}
      {!home && !error && <Skeleton heights={[88, 310, 82, 70]} />}
    </Screen>
  );
}
