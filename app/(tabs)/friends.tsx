import { useState, type ReactNode } from "react";

import { AddFriendSheet } from "@/components/friends/add-friend-sheet";
import { FriendList } from "@/components/friends/friend-list";
import { Button } from "@/components/ui/button";
import { ErrorState } from "@/components/ui/error-state";
import { Screen } from "@/components/ui/screen";
import { ScreenTitle } from "@/components/ui/screen-header";
import { Skeleton } from "@/components/ui/skeleton";
import { StaleDataNotice } from "@/components/ui/stale-data-notice";
import { useAppDispatch, useAppSelector } from "@/hooks/redux";
import { useFriends } from "@/hooks/use-friends";
import { useTranslation } from "@/hooks/use-translation";
import { invitationClosed, selectInvitationCode } from "@/store/slices/invitation";

export default function FriendsScreen(): ReactNode {
  const { translate } = useTranslation();
  const dispatch = useAppDispatch();
  const { data, error, isFetching, refetch } = useFriends();
  const invitationCode = useAppSelector(selectInvitationCode);
  const [isAdding, setIsAdding] = useState(false);

  function closeSheet(): void {
    setIsAdding(false);
    dispatch(invitationClosed());
  }

  const title = (
    <ScreenTitle
      title={translate("common.tabs.friends")}
      action={
        <Button
          label={translate("friends.addFriend")}
          icon="person-add"
          isCompact
          onPress={() => setIsAdding(true)}
        />
      }
    />
  );

  return (
    <>
      {data ? (
        <Screen isTab isScrollable={false}>
          <FriendList
            data={data}
            onRefresh={refetch}
            heading={
              <>
                {title}
                <StaleDataNotice
                  error={error}
                  offlineMessage={translate("friends.offlineNotice")}
                />
              </>
            }
          />
        </Screen>
      ) : (
        <Screen isTab>
          {title}
          {error ? (
            <ErrorState
              error={error}
              offlineMessage={translate("friends.offline")}
              isRetrying={isFetching}
              onRetry={refetch}
            />
          ) : (
            <Skeleton heights={[74, 74, 74, 140]} />
          )}
        </Screen>
      )}
      {(isAdding || invitationCode !== null) && (
        <AddFriendSheet
          key={invitationCode}
          invitationCode={invitationCode}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
