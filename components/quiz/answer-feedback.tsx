import type { ReactNode } from "react";
import { View } from "react-native";

import { Companion } from "@/components/companion/companion";
import { LessonText } from "@/components/lesson/lesson-text";
import { ContentDirection } from "@/components/ui/content-direction";
import { Text } from "@/components/ui/text";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useIsSingleColumn } from "@/hooks/use-text-scale";
import { useTranslation } from "@/hooks/use-translation";
import { isolateText } from "@/lib/bidi";
import { getDirection } from "@/lib/languages";
import type { Question } from "@/lib/quiz";
import type { Language } from "@/store/api/generated";

type Props = {
  question: Question;
  language: Language;
  isCorrect: boolean;
  streak?: number;
};

/** Shows and announces whether the answer was correct, and why. */
export function AnswerFeedback({
  question,
  language,
  isCorrect,
  streak,
}: Props): ReactNode {
  const { translate } = useTranslation();
  const isSingleColumn = useIsSingleColumn();
  const verdict = translate(isCorrect ? "quiz.correct" : "quiz.incorrect");
  const correction = translate("quiz.correctOption", {
    option: isolateText(question.options[question.correct_index] ?? ""),
  });
  useAnnouncement(
    [verdict, ...(isCorrect ? [] : [correction]), question.explanation].join("\n"),
  );

  const explanation = (
    <ContentDirection direction={getDirection(language)}>
      <LessonText text={question.explanation} language={language} />
    </ContentDirection>
  );

  return (
    <View className="gap-1">
      <View className="flex-row items-center gap-3">
        <Companion
          mood={isCorrect ? "cheer" : "idle"}
          size={isSingleColumn ? 56 : 76}
          streak={streak}
        />
        <View className="flex-1 gap-0.5">
          <Text variant="heading" color={isCorrect ? "primary" : "streak"}>
            {verdict}
          </Text>
          {!isSingleColumn && explanation}
        </View>
      </View>
      {/* At this size the marked options have scrolled out of view. */}
      {isSingleColumn && !isCorrect && <Text weight="medium">{correction}</Text>}
      {isSingleColumn && explanation}
    </View>
  );
}
