import { useRef, type ReactNode } from "react";
import { ScrollView, View, type LayoutChangeEvent } from "react-native";

import {
  QuestionBubble,
  ReplyBubble,
  ThinkingIndicator,
} from "@/components/chat/bubbles";
import { DeclinedReply } from "@/components/chat/declined-reply";
import { SuggestedQuestions } from "@/components/chat/suggested-questions";
import { Companion } from "@/components/companion/companion";
import { ReportButton } from "@/components/reports/report-button";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { Notice } from "@/components/ui/notice";
import { useAppSelector } from "@/hooks/redux";
import { useAnnouncement } from "@/hooks/use-announcement";
import type { QuestionDraft } from "@/hooks/use-question-draft";
import { useTranslation } from "@/hooks/use-translation";
import { isolateText } from "@/lib/bidi";
import type {
  ChatMessageResponse,
  ChatResponse,
  LessonResponse,
} from "@/store/api/generated";

const EXCHANGE_MESSAGE_COUNT = 2;

type Props = { lesson: LessonResponse; chat: ChatResponse; draft: QuestionDraft };

export function MessageList({ lesson, chat, draft }: Props): ReactNode {
  const { translate, translateError } = useTranslation();
  const isOnline = useAppSelector((state) => state.device.isOnline);
  const declined = useAppSelector(({ chat: { declinedExchange } }) =>
    declinedExchange?.reply.lesson_id === lesson.id ? declinedExchange : null,
  );
  const scrollViewRef = useRef<ScrollView>(null);
  const latestExchangeOffset = useRef(0);
  useAnnouncement(draft.isSending ? null : draft.replyText);

  const { messages } = chat;
  const isCapped = chat.remaining_question_count === 0;
  const canAsk = isOnline && !isCapped;
  const hasFailed = canAsk && Boolean(draft.error);
  const hasUnstoredExchange = draft.isSending || hasFailed || declined !== null;
  const latestIndex = hasUnstoredExchange ? messages.length : -EXCHANGE_MESSAGE_COUNT;
  const canSuggest = canAsk && !draft.text && declined?.reply.category !== "distress";

  // To the exchange's start rather than the list's end, so that a long reply opens at its top.
  function scrollToLatestExchange(): void {
    if (hasUnstoredExchange || messages.length > 0) {
      scrollViewRef.current?.scrollTo({
        y: latestExchangeOffset.current,
        animated: false,
      });
    }
  }

  function handleExchangeLayout({ nativeEvent }: LayoutChangeEvent): void {
    latestExchangeOffset.current = nativeEvent.layout.y;
    scrollToLatestExchange();
  }

  function renderMessage({ id, role, text }: ChatMessageResponse): ReactNode {
    return role === "user" ? (
      <QuestionBubble key={id} text={text} />
    ) : (
      <ReplyBubble key={id} text={text} language={lesson.language}>
        <View className="-mb-1 -me-2 -mt-3 self-end">
          <ReportButton target={{ target_type: "reply", target_id: id }} />
        </View>
      </ReplyBubble>
    );
  }

  function renderUnstoredExchange(): ReactNode {
    if (draft.isSending) {
      return (
        <>
          <QuestionBubble text={draft.text.trim()} />
          <ThinkingIndicator />
        </>
      );
    }
    if (hasFailed) {
      return (
        <Notice kind="error" message={translateError(draft.error)}>
          <Button
            label={translate("common.tryAgain")}
            variant="secondary"
            isCompact
            onPress={draft.sendDraft}
          />
        </Notice>
      );
    }
    return (
      declined && (
        <>
          <QuestionBubble text={declined.questionText} />
          <DeclinedReply reply={declined.reply} />
        </>
      )
    );
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1 }}
      onLayout={scrollToLatestExchange}
      onContentSizeChange={scrollToLatestExchange}
    >
      <View className="grow px-5 pb-4">
        <EmptyState
          illustration={<Companion mood="idle" size={104} />}
          title={translate("chat.introTitle")}
          message={translate("chat.introMessage", { title: isolateText(lesson.title) })}
        />
        <View className="gap-3 pt-3">
          {messages.slice(0, latestIndex).map(renderMessage)}
        </View>
        <View className="gap-3 pt-3" onLayout={handleExchangeLayout}>
          {messages.slice(latestIndex).map(renderMessage)}
          {renderUnstoredExchange()}
          {isCapped && (
            <Notice
              message={translate("chat.limitReached", { max: chat.max_question_count })}
            />
          )}
          {!isOnline && !isCapped && (
            <Notice kind="offline" message={translate("chat.offline")} />
          )}
          {canSuggest && (
            <SuggestedQuestions
              lesson={lesson}
              messages={messages}
              onSelect={draft.sendText}
            />
          )}
        </View>
      </View>
    </ScrollView>
  );
}
