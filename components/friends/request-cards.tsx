import type { ReactNode } from "react";
import { View } from "react-native";

import { Person, PersonCard } from "@/components/friends/person";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { ErrorNotice } from "@/components/ui/notice";
import { useIsSingleColumn } from "@/hooks/use-text-scale";
import { useTranslation } from "@/hooks/use-translation";
import {
  useAcceptFriendRequestMutation,
  useCancelFriendRequestMutation,
  useDeclineFriendRequestMutation,
} from "@/store/api/friends";
import type { FriendRequest } from "@/store/api/generated";

type Props = { request: FriendRequest; onSelect: (request: FriendRequest) => void };

export function IncomingRequestCard({ request, onSelect }: Props): ReactNode {
  const { translate } = useTranslation();
  const isSingleColumn = useIsSingleColumn();
  const [acceptRequest, acceptance] = useAcceptFriendRequestMutation();
  const [declineRequest, refusal] = useDeclineFriendRequestMutation();
  // A successful answer stays busy until the refetch removes this card.
  const isAccepting = acceptance.isLoading || acceptance.isSuccess;
  const isDeclining = refusal.isLoading || refusal.isSuccess;
  const acceptLabel = translate("friends.requests.accept");
  const declineLabel = translate("friends.requests.decline");
  const buttonClassName = isSingleColumn ? "" : "flex-1";
  return (
    <Card className="gap-3 px-3 py-3">
      <Person
        user={request}
        detail={translate("friends.requests.description")}
        onPress={() => onSelect(request)}
      />
      <ErrorNotice error={acceptance.error ?? refusal.error} />
      <View className={`gap-2.5 ${isSingleColumn ? "flex-col-reverse" : "flex-row"}`}>
        <Button
          label={declineLabel}
          accessibilityLabel={`${declineLabel}, ${request.display_name}`}
          variant="secondary"
          isCompact
          isLoading={isDeclining}
          isDisabled={isAccepting}
          className={buttonClassName}
          onPress={() => declineRequest(request.id)}
        />
        <Button
          label={acceptLabel}
          accessibilityLabel={`${acceptLabel}, ${request.display_name}`}
          isCompact
          isLoading={isAccepting}
          isDisabled={isDeclining}
          className={buttonClassName}
          onPress={() => acceptRequest(request.id)}
        />
      </View>
    </Card>
  );
}

export function OutgoingRequestCard({ request, onSelect }: Props): ReactNode {
  const { translate } = useTranslation();
  const [cancelRequest, { error, isLoading, isSuccess }] =
    useCancelFriendRequestMutation();
  const cancelLabel = translate("common.cancel");
  return (
    <PersonCard
      user={request}
      detail={translate("friends.requests.waiting")}
      onPress={() => onSelect(request)}
      error={error}
      action={
        <Button
          label={cancelLabel}
          accessibilityLabel={`${cancelLabel}, ${request.display_name}`}
          variant="secondary"
          isCompact
          isLoading={isLoading || isSuccess}
          onPress={() => cancelRequest(request.id)}
        />
      }
    />
  );
}
