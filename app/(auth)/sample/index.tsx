import { useRouter } from "expo-router";
import type { ReactNode } from "react";

import { LessonScreen } from "@/components/lesson/lesson-screen";
import { useSample } from "@/components/sample/sample-provider";
import { useTranslation } from "@/hooks/use-translation";

export default function SampleLessonRoute(): ReactNode {
  const { translate } = useTranslation();
  const router = useRouter();
  const { lesson, answers, isFinished, setAnswers } = useSample();
  const isQuizStarted = answers.length > 0 && !isFinished;

  function openQuiz(): void {
    if (isFinished) {
      setAnswers([]);
    }
    router.navigate("/sample/quiz");
  }

  return (
    <LessonScreen
      key={lesson.language}
      lesson={lesson}
      caption={translate("lesson.sample")}
      quizLabel={translate(isQuizStarted ? "lesson.continueQuiz" : "lesson.takeQuiz")}
      onOpenQuiz={openQuiz}
    />
  );
}
