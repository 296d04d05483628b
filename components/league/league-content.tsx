import { useCallback, useState, type ReactNode } from "react";

import { LeagueHeader } from "@/components/league/league-header";
import { GroupPrompt, NoFriendsPrompt } from "@/components/league/league-prompts";
import { RankingList } from "@/components/league/ranking-list";
import { ErrorState } from "@/components/ui/error-state";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { Skeleton } from "@/components/ui/skeleton";
import { StaleDataNotice } from "@/components/ui/stale-data-notice";
import { useCurrentUser } from "@/hooks/use-current-user";
import { useRefetchOnScreenFocus } from "@/hooks/use-refetch-on-screen-focus";
import { useTranslation } from "@/hooks/use-translation";
import type { LeagueResponse } from "@/store/api/generated";
import { useGetFriendRankingQuery } from "@/store/api/leagues";

const SCOPES = ["everyone", "friends"] as const;

type Props = {
  league: LeagueResponse;
  minutesLeft: number;
  /** The error of the latest refresh. */
  error: unknown;
  onRefresh: () => Promise<unknown>;
};

export function LeagueContent({
  league,
  minutesLeft,
  error,
  onRefresh,
}: Props): ReactNode {
  const { translate } = useTranslation();
  const [scope, setScope] = useState<(typeof SCOPES)[number]>("everyone");
  const isFriendsScope = scope === "friends";
  const friends = useGetFriendRankingQuery(undefined, { skip: !isFriendsScope });
  const { refetch: refetchFriends } = friends;
  // No live event reports the points of a friend who is in another group.
  useRefetchOnScreenFocus(
    useCallback(
      () => isFriendsScope && refetchFriends(),
      [isFriendsScope, refetchFriends],
    ),
  );
  const userId = useCurrentUser().id;
  const userRank = league.members.find((member) => member.user_id === userId)?.rank;
  const entries = isFriendsScope ? friends.data?.members : league.members;

  function renderFriendsFooter(): ReactNode {
    if (friends.data) {
      return friends.data.members.length === 1 && <NoFriendsPrompt />;
    }
    return friends.error ? (
      <ErrorState
        error={friends.error}
        isRetrying={friends.isFetching}
        onRetry={refetchFriends}
        offlineMessage={translate("league.offlineMessage")}
      />
    ) : (
      <Skeleton heights={[48, 48, 48]} />
    );
  }

  return (
    <RankingList
      entries={entries ?? []}
      onRefresh={isFriendsScope ? refetchFriends : onRefresh}
      header={
        <>
          <LeagueHeader
            tier={league.tier}
            userRank={isFriendsScope ? undefined : userRank}
            minutesLeft={minutesLeft}
          />
          <SegmentedControl
            options={SCOPES.map((value) => ({
              value,
              label: translate(`league.scopes.${value}`),
            }))}
            selectedValue={scope}
            onChange={setScope}
          />
          {entries && (
            <StaleDataNotice
              error={isFriendsScope ? friends.error : error}
              offlineMessage={translate("league.offlineNotice")}
            />
          )}
        </>
      }
      footer={isFriendsScope ? renderFriendsFooter() : <GroupPrompt league={league} />}
    />
  );
}
