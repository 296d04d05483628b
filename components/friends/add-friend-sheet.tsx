import { useState, type ReactNode } from "react";

import { Companion } from "@/components/companion/companion";
import { FriendCodeCard } from "@/components/friends/friend-code-card";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { SectionTitle } from "@/components/ui/screen-header";
import { Sheet } from "@/components/ui/sheet";
import { SpeechBubble } from "@/components/ui/speech-bubble";
import { TextField } from "@/components/ui/text-field";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useTranslation } from "@/hooks/use-translation";
import { isolateText } from "@/lib/bidi";
import { useSendFriendRequestMutation } from "@/store/api/friends";
import type { FriendRequest } from "@/store/api/generated";

/** The API's limit, which leaves room for a whole pasted invitation. */
const MAX_INPUT_LENGTH = 1000;

type Props = {
  /** The code of an opened invitation link. */
  invitationCode: string | null;
  onClose: () => void;
};

export function AddFriendSheet({ invitationCode, onClose }: Props): ReactNode {
  const { translate, translateError } = useTranslation();
  const [codeText, setCodeText] = useState(invitationCode ?? "");
  const [sendRequest, { data: request, error, isLoading, reset }] =
    useSendFriendRequestMutation();
  const isInvited = invitationCode !== null;
  const canSubmit = codeText.trim() !== "";

  function submitCode(): void {
    if (canSubmit && !isLoading) {
      void sendRequest({ friend_code: codeText });
    }
  }

  function changeCode(text: string): void {
    setCodeText(text);
    if (error) {
      reset();
    }
  }

  return (
    <Sheet title={translate("friends.add.title")} onClose={onClose}>
      {request ? (
        <RequestConfirmation request={request} onClose={onClose} />
      ) : (
        <>
          {isInvited && (
            <SpeechBubble
              speaker={<Companion mood="wave" size={84} />}
              message={translate("friends.add.invited")}
            />
          )}
          <TextField
            label={translate(
              isInvited ? "friends.add.invitedLabel" : "friends.add.label",
            )}
            hint={isInvited ? undefined : translate("friends.add.hint")}
            errorMessage={error ? translateError(error) : null}
            value={codeText}
            maxLength={MAX_INPUT_LENGTH}
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            keyboardType="ascii-capable"
            returnKeyType="send"
            style={{ writingDirection: "ltr", letterSpacing: 1.5 }}
            onChangeText={changeCode}
            onSubmitEditing={submitCode}
          />
          <Button
            label={translate("friends.add.send")}
            isLoading={isLoading}
            isDisabled={!canSubmit}
            onPress={submitCode}
          />
          {!isInvited && (
            <>
              <SectionTitle title={translate("friends.add.inviteTitle")} />
              <FriendCodeCard />
            </>
          )}
        </>
      )}
    </Sheet>
  );
}

type ConfirmationProps = { request: FriendRequest; onClose: () => void };

function RequestConfirmation({ request, onClose }: ConfirmationProps): ReactNode {
  const { translate } = useTranslation();
  const isAccepted = request.status === "accepted";
  const title = translate(
    isAccepted ? "friends.add.acceptedTitle" : "friends.add.sentTitle",
  );
  useAnnouncement(title);
  return (
    <EmptyState
      illustration={<Companion mood="cheer" size={120} />}
      title={title}
      message={translate(
        isAccepted ? "friends.add.acceptedMessage" : "friends.add.sentMessage",
        { name: isolateText(request.display_name) },
      )}
    >
      <Button label={translate("common.done")} onPress={onClose} />
    </EmptyState>
  );
}
