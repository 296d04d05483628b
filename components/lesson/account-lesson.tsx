import { useRouter } from "expo-router";
import type { ReactNode } from "react";

import { AskButton } from "@/components/chat/ask-button";
import { LessonScreen } from "@/components/lesson/lesson-screen";
import { ReportButton } from "@/components/reports/report-button";
import { useAppSelector } from "@/hooks/redux";
import { useTranslation } from "@/hooks/use-translation";
import type { LessonResponse } from "@/store/api/generated";

export function AccountLesson({ lesson }: { lesson: LessonResponse }): ReactNode {
  const { translate } = useTranslation();
  const router = useRouter();
  const isQuizStarted = useAppSelector(
    (state) => lesson.id in state.quiz.progressByLessonId,
  );
  const startKey = lesson.can_earn_points ? "lesson.takeQuiz" : "lesson.retakeQuiz";

  return (
    <LessonScreen
      lesson={lesson}
      caption={translate("common.minutes", { count: lesson.reading_minutes })}
      quizLabel={translate(isQuizStarted ? "lesson.continueQuiz" : startKey)}
      secondaryAction={<AskButton lessonId={lesson.id} />}
      headerActions={
        <ReportButton target={{ target_type: "lesson", target_id: lesson.id }} />
      }
      onOpenQuiz={() => router.navigate(`/lessons/${lesson.id}/quiz`)}
    />
  );
}
