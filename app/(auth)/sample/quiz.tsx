import { useRouter } from "expo-router";
import type { ReactNode } from "react";

import { Quiz } from "@/components/quiz/quiz";
import { useSample } from "@/components/sample/sample-provider";
import { appendAnswer } from "@/lib/quiz";

export default function SampleQuizRoute(): ReactNode {
  const router = useRouter();
  const { lesson, answers, setAnswers } = useSample();

  return (
    <Quiz
      lesson={lesson}
      answers={answers}
      onAnswer={(questionIndex, optionIndex) =>
        setAnswers((previous) => appendAnswer(previous, questionIndex, optionIndex))
      }
      onFinish={() => router.replace("/sample/results")}
    />
  );
}
