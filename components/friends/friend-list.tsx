import { router } from "expo-router";
import { useState, type ReactElement, type ReactNode } from "react";
import { FlatList, View } from "react-native";

import { Companion } from "@/components/companion/companion";
import { FriendCard } from "@/components/friends/friend-card";
import { FriendCodeCard } from "@/components/friends/friend-code-card";
import { ReceivedCheers } from "@/components/friends/received-cheers";
import {
  IncomingRequestCard,
  OutgoingRequestCard,
} from "@/components/friends/request-cards";
import { UserActionsSheet } from "@/components/friends/user-actions-sheet";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { SectionTitle } from "@/components/ui/screen-header";
import { Text } from "@/components/ui/text";
import { useRefreshControl } from "@/hooks/use-refresh-control";
import { useTranslation } from "@/hooks/use-translation";
import { useListBlocksQuery } from "@/store/api/friends";
import type { FriendsResponse, UserSummary } from "@/store/api/generated";

type Props = {
  data: FriendsResponse;
  /** The screen's title and notices, which scroll with the list. */
  heading: ReactElement;
  onRefresh: () => PromiseLike<unknown>;
};

/** Virtualized, since a user can have 200 friends. */
export function FriendList({ data, heading, onRefresh }: Props): ReactNode {
  const { friends, incoming_requests: incoming, outgoing_requests: outgoing } = data;
  const { translate } = useTranslation();
  const [selectedUser, setSelectedUser] = useState<UserSummary | null>(null);
  const blockedUserCount = useListBlocksQuery().data?.users.length ?? 0;
  const refreshControl = useRefreshControl(onRefresh);

  const header = (
    <View className="gap-3">
      {heading}
      <ReceivedCheers />
      {incoming.length > 0 && (
        <SectionTitle title={translate("friends.requests.title")} />
      )}
      {incoming.map((request) => (
        <IncomingRequestCard
          key={request.id}
          request={request}
          onSelect={setSelectedUser}
        />
      ))}
      {friends.length > 0 && <SectionTitle title={translate("friends.list.title")} />}
      {friends.length + incoming.length + outgoing.length === 0 && (
        <EmptyState
          illustration={<Companion mood="wave" size={160} />}
          title={translate("friends.empty.title")}
          message={translate("friends.empty.message")}
        />
      )}
    </View>
  );

  const footer = (
    <View className="gap-3">
      {friends.length > 0 && (
        <Text variant="caption" color="muted-foreground" isCentered>
          {translate("friends.list.hint")}
        </Text>
      )}
      {outgoing.length > 0 && (
        <SectionTitle title={translate("friends.requests.sentTitle")} />
      )}
      {outgoing.map((request) => (
        <OutgoingRequestCard
          key={request.id}
          request={request}
          onSelect={setSelectedUser}
        />
      ))}
      <FriendCodeCard />
      {blockedUserCount > 0 && (
        <Button
          label={translate("friends.block.listTitle")}
          variant="link"
          onPress={() => router.navigate("/blocked-people")}
        />
      )}
    </View>
  );

  return (
    <>
      <FlatList
        data={friends}
        keyExtractor={(friend) => friend.user_id}
        renderItem={({ item }) => <FriendCard friend={item} onSelect={setSelectedUser} />}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        contentContainerClassName="gap-3 px-5 pb-5 pt-3"
        refreshControl={refreshControl}
      />
      {selectedUser && (
        <UserActionsSheet
          user={selectedUser}
          isFriend={friends.some(({ user_id }) => user_id === selectedUser.user_id)}
          onClose={() => setSelectedUser(null)}
        />
      )}
    </>
  );
}
