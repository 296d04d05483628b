import { useState, type ReactNode } from "react";

import { QuestionScreen } from "@/components/quiz/question-screen";
import { ReportButton } from "@/components/reports/report-button";
import { ReviewSummary } from "@/components/review/review-summary";
import { Text } from "@/components/ui/text";
import { useAppDispatch, useAppSelector } from "@/hooks/redux";
import { useCurrentUser } from "@/hooks/use-current-user";
import { useTranslation } from "@/hooks/use-translation";
import { isolateText } from "@/lib/bidi";
import { appendAnswer } from "@/lib/quiz";
import type { ReviewResponse } from "@/store/api/generated";
import { selectHomeView } from "@/store/home-selectors";
import { reviewAnswered } from "@/store/slices/review-answers";

/** Asks the unanswered questions of `review`, which must not change while it is mounted. */
export function ReviewSession({ review }: { review: ReviewResponse }): ReactNode {
  const { translate } = useTranslation();
  const dispatch = useAppDispatch();
  const user = useCurrentUser();
  const streak = useAppSelector((state) => selectHomeView(state)?.streak.current);
  const questions = [
    ...review.questions.filter(({ answer }) => answer !== null),
    ...review.questions.filter(({ answer }) => answer === null),
  ];
  const [answers, setAnswers] = useState(questions.flatMap(({ answer }) => answer ?? []));
  const [questionIndex, setQuestionIndex] = useState(answers.length);
  const question = questions[questionIndex];

  function answerQuestion(questionId: string, answer: number): void {
    const request = { question_id: questionId, local_date: review.local_date, answer };
    dispatch(reviewAnswered({ userId: user.id, request }));
    setAnswers((previous) => appendAnswer(previous, questionIndex, answer));
  }

  if (!question) {
    return <ReviewSummary questions={questions} answers={answers} streak={streak} />;
  }
  return (
    <QuestionScreen
      key={question.id}
      question={question}
      language={question.language}
      questionIndex={questionIndex}
      questionCount={questions.length}
      answer={answers[questionIndex]}
      streak={streak}
      headerAction={
        <ReportButton target={{ target_type: "question", target_id: question.id }} />
      }
      context={
        <Text
          variant="caption"
          weight="medium"
          color="muted-foreground"
          className="-mt-2"
        >
          {translate("review.source", { title: isolateText(question.lesson_title) })}
        </Text>
      }
      onAnswer={(answer) => answerQuestion(question.id, answer)}
      onContinue={() => setQuestionIndex(questionIndex + 1)}
    />
  );
}
