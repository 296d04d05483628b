import { useAppSelector } from "@/hooks/redux";
import { useRetryingTask } from "@/hooks/use-retrying-task";
import { useGetHomeQuery } from "@/store/api/daily-loop";

/** Keeps the cached Home fresh: on foreground, on reconnect, and when the day or week turns. */
export function useHomeRefresh(): void {
  const { refetch } = useGetHomeQuery();
  const isOutdated = useAppSelector(
    ({ cache: { home }, device }) =>
      home !== null &&
      (home.local_date < device.date || home.week_start < device.leagueWeekStart),
  );
  useRetryingTask(isOutdated, refetch);
}
