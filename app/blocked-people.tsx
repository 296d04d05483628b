import type { ReactNode } from "react";

import { BlockedUserCard } from "@/components/friends/blocked-user-card";
import { EmptyState } from "@/components/ui/empty-state";
import { ErrorState } from "@/components/ui/error-state";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { Skeleton } from "@/components/ui/skeleton";
import { useTranslation } from "@/hooks/use-translation";
import { useListBlocksQuery } from "@/store/api/friends";

export default function BlockedPeopleScreen(): ReactNode {
  const { translate } = useTranslation();
  const { data, error, isFetching, refetch } = useListBlocksQuery();
  return (
    <Screen header={<ScreenHeader title={translate("friends.block.listTitle")} />}>
      {data?.users.map((user) => (
        <BlockedUserCard key={user.user_id} user={user} />
      ))}
      {data?.users.length === 0 && (
        <EmptyState
          illustration="shield-checkmark-outline"
          title={translate("friends.block.emptyTitle")}
          message={translate("friends.block.emptyMessage")}
        />
      )}
      {!data && error && (
        <ErrorState error={error} isRetrying={isFetching} onRetry={refetch} />
      )}
      {!data && !error && <Skeleton heights={[74, 74]} />}
    </Screen>
  );
}
