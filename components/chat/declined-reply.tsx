import type { ReactNode } from "react";

import { ReplyBubble } from "@/components/chat/bubbles";
import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { Text } from "@/components/ui/text";
import { useLinkOpener } from "@/hooks/use-link-opener";
import { useTranslation } from "@/hooks/use-translation";
import type { ChatReplyResponse } from "@/store/api/generated";

/** A public directory of helplines by country. */
const HELPLINE_DIRECTORY_URL = "https://findahelpline.com";

/** A fixed reply, which the server words in the user's language, not the lesson's. */
export function DeclinedReply({ reply }: { reply: ChatReplyResponse }): ReactNode {
  const { translate, language } = useTranslation();
  const { openLink, failureMessage } = useLinkOpener();
  return (
    <ReplyBubble text={reply.text} language={language}>
      {reply.category === "distress" ? (
        <Button
          label={translate("chat.findHelpline")}
          icon="call"
          isCompact
          onPress={() => openLink(HELPLINE_DIRECTORY_URL)}
        />
      ) : (
        <Text variant="caption" color="muted-foreground">
          {translate("chat.notCounted")}
        </Text>
      )}
      {failureMessage && <Notice kind="error" message={failureMessage} />}
    </ReplyBubble>
  );
}
