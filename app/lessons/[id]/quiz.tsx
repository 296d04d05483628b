import type { ReactNode } from "react";

import { LessonLoader } from "@/components/lesson/lesson-loader";
import { AccountQuiz } from "@/components/quiz/account-quiz";

export default function QuizRoute(): ReactNode {
  return (
    <LessonLoader>
      {(lesson) => <AccountQuiz key={lesson.id} lesson={lesson} />}
    </LessonLoader>
  );
}
