import { useEffect, useState } from "react";

import { useRefetchOnScreenFocus } from "@/hooks/use-refetch-on-screen-focus";
import { useRetryingTask } from "@/hooks/use-retrying-task";
import type { LeagueResponse } from "@/store/api/generated";
import { useGetLeagueQuery } from "@/store/api/leagues";

const MINUTE_MS = 60_000;
const TICK_INTERVAL_MS = 20_000;

type League = {
  league: LeagueResponse | undefined;
  /** Counted from the server's clock; 0 once the loaded week has ended. */
  minutesLeft: number;
  error: unknown;
  isFetching: boolean;
  refetch: () => Promise<unknown>;
};

/** Loads the league, and loads it again when its week ends. */
export function useLeague(): League {
  const {
    data: league,
    fulfilledTimeStamp = 0,
    error,
    isFetching,
    refetch,
  } = useGetLeagueQuery();
  const [tickTime, setTickTime] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setTickTime(Date.now()), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  const ageMs = Math.max(0, tickTime - fulfilledTimeStamp);
  const remainingMs = league
    ? Date.parse(league.ends_at) - Date.parse(league.current_time) - ageMs
    : 0;
  const minutesLeft = Math.max(0, Math.ceil(remainingMs / MINUTE_MS));

  useRefetchOnScreenFocus(refetch);
  useRetryingTask(league !== undefined && minutesLeft === 0, refetch);
  return { league, minutesLeft, error, isFetching, refetch };
}
