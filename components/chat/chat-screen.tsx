import type { ReactNode } from "react";

import { ChatComposer } from "@/components/chat/chat-composer";
import { ChatConsent, ChatInfoButton } from "@/components/chat/chat-consent";
import { MessageList } from "@/components/chat/message-list";
import { ErrorState } from "@/components/ui/error-state";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { Skeleton } from "@/components/ui/skeleton";
import { useAppSelector } from "@/hooks/redux";
import { useQuestionDraft } from "@/hooks/use-question-draft";
import { useTranslation } from "@/hooks/use-translation";
import { useGetChatQuery } from "@/store/api/chat";
import type { LessonResponse } from "@/store/api/generated";

export function ChatScreen({ lesson }: { lesson: LessonResponse }): ReactNode {
  const { translate } = useTranslation();
  const { data: chat, error, isFetching, refetch } = useGetChatQuery(lesson.id);
  const draft = useQuestionDraft(lesson.id);
  const hasConsented = useAppSelector((state) => state.chat.hasConsented);

  if (!hasConsented) {
    return <ChatConsent />;
  }
  const header = (
    <ScreenHeader title={translate("chat.title")} actions={<ChatInfoButton />} />
  );
  if (!chat) {
    return (
      <Screen header={header}>
        {error ? (
          <ErrorState
            error={error}
            isRetrying={isFetching}
            onRetry={refetch}
            offlineMessage={translate("chat.offline")}
          />
        ) : (
          <Skeleton heights={[180, 56, 56, 56]} />
        )}
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={<ChatComposer lessonId={lesson.id} chat={chat} draft={draft} />}
      isScrollable={false}
    >
      <MessageList lesson={lesson} chat={chat} draft={draft} />
    </Screen>
  );
}
