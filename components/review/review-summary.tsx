import type { ReactNode } from "react";

import { Celebration } from "@/components/results/celebration";
import { BackToHomeButton } from "@/components/ui/back-to-home-button";
import { Row, RowGroup } from "@/components/ui/row";
import { Screen, ScreenFooter } from "@/components/ui/screen";
import { useTranslation } from "@/hooks/use-translation";
import { countCorrectAnswers } from "@/lib/points";
import type { ReviewQuestion } from "@/store/api/generated";

type Props = { questions: ReviewQuestion[]; answers: number[]; streak?: number };

export function ReviewSummary({ questions, answers, streak }: Props): ReactNode {
  const { translate } = useTranslation();
  const correctCount = countCorrectAnswers(questions, answers);
  const missedCount = questions.length - correctCount;
  return (
    <Screen
      contentClassName="justify-center"
      footer={
        <ScreenFooter>
          <BackToHomeButton />
        </ScreenFooter>
      }
    >
      <Celebration
        correctCount={correctCount}
        questionCount={questions.length}
        streak={streak}
      />
      <RowGroup>
        {correctCount > 0 && (
          <Row
            icon="checkmark-circle"
            label={translate("review.remembered", { count: correctCount })}
            detail={translate("review.rememberedDetail")}
          />
        )}
        {missedCount > 0 && (
          <Row
            icon="repeat"
            label={translate("review.missed", { count: missedCount })}
            detail={translate("review.missedDetail")}
          />
        )}
      </RowGroup>
    </Screen>
  );
}
