import { useRef, type ReactNode } from "react";
import { View, type ScrollView } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import { LessonText } from "@/components/lesson/lesson-text";
import { AnswerFeedback } from "@/components/quiz/answer-feedback";
import { AnswerOption, type OptionMark } from "@/components/quiz/answer-option";
import { QuestionHint } from "@/components/quiz/question-hint";
import { QuizHeader } from "@/components/quiz/quiz-header";
import { Button } from "@/components/ui/button";
import { ContentDirection } from "@/components/ui/content-direction";
import { Notice } from "@/components/ui/notice";
import { Screen, ScreenFooter } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useScrollOverflow } from "@/hooks/use-scroll-overflow";
import { useTranslation } from "@/hooks/use-translation";
import { getDirection } from "@/lib/languages";
import type { Question } from "@/lib/quiz";
import { playSuccessHaptic, playWarningHaptic } from "@/services/haptics";
import type { Language } from "@/store/api/generated";

type Props = {
  question: Question;
  /** The language of `question`, which may differ from the app's. */
  language: Language;
  questionIndex: number;
  questionCount: number;
  /** The index of the chosen option, once there is one. */
  answer: number | undefined;
  streak?: number;
  /** Shown above the button, when continuing has failed. */
  errorMessage?: string;
  /** An icon button at the end of the header. */
  headerAction?: ReactNode;
  /** Shown above the prompt, for a question that is asked apart from its lesson. */
  context?: ReactNode;
  onAnswer: (optionIndex: number) => void;
  onContinue: () => void;
};

/** One question and its feedback. Give it a `key` per question to reset its scroll position. */
export function QuestionScreen({
  question,
  language,
  questionIndex,
  questionCount,
  answer,
  streak,
  errorMessage,
  headerAction,
  context,
  onAnswer,
  onContinue,
}: Props): ReactNode {
  const { translate } = useTranslation();
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const { hasContentBelow, getNextPageOffset, scrollViewProps } = useScrollOverflow();
  const isAnswered = answer !== undefined;
  const isCorrect = answer === question.correct_index;
  const isLastQuestion = questionIndex === questionCount - 1;
  const tintClassName = isCorrect ? "bg-primary-tint" : "bg-streak-tint";
  const progressText = translate("quiz.progress", {
    current: questionIndex + 1,
    total: questionCount,
  });
  useAnnouncement(isAnswered ? null : `${progressText}\n${question.prompt}`);

  function getOptionMark(optionIndex: number): OptionMark | null {
    if (isAnswered && optionIndex === question.correct_index) {
      return "correct";
    }
    return optionIndex === answer ? "incorrect" : null;
  }

  function chooseOption(optionIndex: number): void {
    onAnswer(optionIndex);
    if (optionIndex === question.correct_index) {
      playSuccessHaptic();
    } else {
      playWarningHaptic();
    }
  }

  function scrollToOffset(y: number): void {
    scrollViewRef.current?.scrollTo({ y, animated: !isMotionReduced });
  }

  // The hint keeps the button's area free of options, so a double tap answers nothing.
  const footer = isAnswered ? (
    <ScreenFooter className={tintClassName}>
      {errorMessage && <Notice kind="error" message={errorMessage} />}
      <Button
        label={translate(isLastQuestion ? "quiz.seeResults" : "quiz.nextQuestion")}
        onPress={onContinue}
      />
    </ScreenFooter>
  ) : (
    <ScreenFooter>
      <QuestionHint
        hasOptionsBelow={hasContentBelow}
        onShowMore={() => scrollToOffset(getNextPageOffset())}
      />
    </ScreenFooter>
  );

  return (
    <Screen
      header={
        <QuizHeader
          answeredCount={questionIndex + (isAnswered ? 1 : 0)}
          questionIndex={questionIndex}
          questionCount={questionCount}
          action={headerAction}
        />
      }
      footer={footer}
      scrollViewRef={scrollViewRef}
      scrollViewProps={scrollViewProps}
    >
      <Text color="muted-foreground">{progressText}</Text>
      {context}
      <ContentDirection direction={getDirection(language)} className="grow gap-3">
        <LessonText
          text={question.prompt}
          language={language}
          variant="heading"
          role="heading"
          className="pb-2"
        />
        {question.options.map((option, optionIndex) => (
          <AnswerOption
            key={optionIndex}
            option={option}
            optionIndex={optionIndex}
            language={language}
            mark={getOptionMark(optionIndex)}
            isDisabled={isAnswered}
            onPress={() => chooseOption(optionIndex)}
          />
        ))}
      </ContentDirection>
      {/* Joins the footer visually but scrolls, so long text never pushes the button away. */}
      {isAnswered && (
        <View
          onLayout={({ nativeEvent }) => scrollToOffset(nativeEvent.layout.y)}
          className={`-mx-5 -mb-5 rounded-t-sheet px-5 pt-4 ${tintClassName}`}
        >
          <AnswerFeedback
            question={question}
            language={language}
            isCorrect={isCorrect}
            streak={streak}
          />
        </View>
      )}
    </Screen>
  );
}
