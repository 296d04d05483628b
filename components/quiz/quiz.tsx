import { useState, type ReactNode } from "react";

import { QuestionScreen } from "@/components/quiz/question-screen";
import type { ReadableLesson } from "@/lib/readable-lesson";

type Props = {
  lesson: Pick<ReadableLesson, "questions" | "language">;
  answers: number[];
  streak?: number;
  errorMessage?: string;
  renderHeaderAction?: (questionIndex: number) => ReactNode;
  onAnswer: (questionIndex: number, optionIndex: number) => void;
  onFinish: () => void;
};

/** Steps through the questions, starting at the first one without an answer. */
export function Quiz({
  lesson: { questions, language },
  answers,
  renderHeaderAction,
  onAnswer,
  onFinish,
  ...screenProps
}: Props): ReactNode {
  const lastIndex = questions.length - 1;
  const [questionIndex, setQuestionIndex] = useState(Math.min(answers.length, lastIndex));
  const question = questions[questionIndex];

  return (
    question && (
      <QuestionScreen
        key={questionIndex}
        question={question}
        language={language}
        questionIndex={questionIndex}
        questionCount={questions.length}
        answer={answers[questionIndex]}
        headerAction={renderHeaderAction?.(questionIndex)}
        onAnswer={(optionIndex) => onAnswer(questionIndex, optionIndex)}
        onContinue={
          questionIndex === lastIndex
            ? onFinish
            : () => setQuestionIndex(questionIndex + 1)
        }
        {...screenProps}
      />
    )
  );
}
