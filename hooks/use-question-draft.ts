import { Keyboard } from "react-native";

import { useAppDispatch, useAppSelector } from "@/hooks/redux";
import { useAskQuestionMutation } from "@/store/api/chat";
import { draftChanged, type Draft } from "@/store/slices/chat";

export type QuestionDraft = {
  /** Kept, across restarts too, until the question has a reply. */
  text: string;
  isSending: boolean;
  /** Why sending `text` failed. */
  error: unknown;
  /** The reply to the question that was sent last. */
  replyText: string | undefined;
  changeText: (text: string) => void;
  sendDraft: () => void;
  sendText: (text: string) => void;
};

export function useQuestionDraft(lessonId: string): QuestionDraft {
  const dispatch = useAppDispatch();
  const draft = useAppSelector((state) => state.chat.draftsByLessonId[lessonId]);
  // The fixed key keeps the request's state while the user looks back at the lesson.
  const [askQuestion, { data, error, isLoading, reset }] = useAskQuestionMutation({
    fixedCacheKey: `question-${lessonId}`,
  });

  function sendQuestion({ id, text }: Draft): void {
    Keyboard.dismiss();
    void askQuestion({ lessonId, chatQuestionRequest: { id, text: text.trim() } });
  }

  return {
    text: draft?.text ?? "",
    isSending: isLoading && draft !== undefined,
    error: draft && error,
    replyText: data?.text,
    changeText(text) {
      reset();
      dispatch(draftChanged(lessonId, text));
    },
    sendDraft: () => draft && sendQuestion(draft),
    sendText: (text) =>
      sendQuestion(dispatch(draftChanged(lessonId, text)).payload.draft),
  };
}
