import type { ReactNode } from "react";

import { Quiz } from "@/components/quiz/quiz";
import { ReportButton } from "@/components/reports/report-button";
import { useAppSelector } from "@/hooks/redux";
import { useLessonQuiz } from "@/hooks/use-lesson-quiz";
import { useTranslation } from "@/hooks/use-translation";
import type { LessonResponse } from "@/store/api/generated";
import { selectHomeView } from "@/store/home-selectors";

export function AccountQuiz({ lesson }: { lesson: LessonResponse }): ReactNode {
  const { translate } = useTranslation();
  const streak = useAppSelector((state) => selectHomeView(state)?.streak.current);
  const { answers, hasSaveFailed, answerQuestion, openResults } = useLessonQuiz(lesson);

  function renderReportButton(questionIndex: number): ReactNode {
    const question = lesson.questions[questionIndex];
    return (
      question && (
        <ReportButton target={{ target_type: "question", target_id: question.id }} />
      )
    );
  }

  return (
    <Quiz
      lesson={lesson}
      answers={answers}
      streak={streak}
      errorMessage={hasSaveFailed ? translate("quiz.saveFailed") : undefined}
      renderHeaderAction={renderReportButton}
      onAnswer={answerQuestion}
      onFinish={openResults}
    />
  );
}
