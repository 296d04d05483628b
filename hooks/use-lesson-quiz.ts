import { useRouter } from "expo-router";
import { useRef, useState } from "react";

import { useAppDispatch, useAppSelector } from "@/hooks/redux";
import { appendAnswer } from "@/lib/quiz";
import type { LessonResponse } from "@/store/api/generated";
import { completeQuiz } from "@/store/attempt-thunks";
import { questionAnswered } from "@/store/slices/quiz";

type LessonQuiz = {
  answers: number[];
  hasSaveFailed: boolean;
  answerQuestion: (questionIndex: number, optionIndex: number) => void;
  openResults: () => Promise<void>;
};

/** Saves each answer as it is given, and queues the attempt with the last one. */
export function useLessonQuiz(lesson: LessonResponse): LessonQuiz {
  const dispatch = useAppDispatch();
  const router = useRouter();
  const savedAnswers = useAppSelector(
    (state) => state.quiz.progressByLessonId[lesson.id]?.answers,
  );
  // Queuing clears the saved answers while the last feedback is still on screen.
  const [answers, setAnswers] = useState(savedAnswers ?? []);
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const queueResult = useRef<Promise<boolean> | null>(null);

  /** Resolves to whether the attempt is queued. Runs once, and again only after a failure. */
  function queueAttempt(): Promise<boolean> {
    queueResult.current ??= dispatch(completeQuiz(lesson)).then(
      () => true,
      () => {
        queueResult.current = null;
        setHasSaveFailed(true);
        return false;
      },
    );
    return queueResult.current;
  }

  function answerQuestion(questionIndex: number, optionIndex: number): void {
    dispatch(questionAnswered({ lessonId: lesson.id, questionIndex, optionIndex }));
    setAnswers((previous) => appendAnswer(previous, questionIndex, optionIndex));
    if (questionIndex === lesson.questions.length - 1) {
      void queueAttempt();
    }
  }

  async function openResults(): Promise<void> {
    if (await queueAttempt()) {
      router.replace(`/lessons/${lesson.id}/results`);
    }
  }

  return { answers, hasSaveFailed, answerQuestion, openResults };
}
