import type { ReactNode } from "react";
import { View } from "react-native";

import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useTranslation } from "@/hooks/use-translation";
import { calculatePoints } from "@/lib/points";

function PointsRow({ label, points }: { label: string; points: number }): ReactNode {
  return (
    <View accessible className="flex-row gap-3">
      <Text color="muted-foreground" className="flex-1">
        {label}
      </Text>
      {/* The left-to-right mark keeps the sign before the number in Hebrew. */}
      <Text color="muted-foreground">{`\u200E+${points}`}</Text>
    </View>
  );
}

type Props = {
  correctCount: number;
  questionCount: number;
  /** 0 for a retake. */
  points: number;
};

export function PointsCard({ correctCount, questionCount, points }: Props): ReactNode {
  const { translate } = useTranslation();
  const breakdown = calculatePoints(correctCount, questionCount);
  const totalLabel = translate("quiz.results.pointsEarned");

  return (
    <Card className="gap-1.5">
      {points === 0 ? (
        <Text color="muted-foreground">{translate("quiz.results.retakeNote")}</Text>
      ) : (
        <>
          <PointsRow
            label={translate("quiz.results.lessonFinished")}
            points={breakdown.completion}
          />
          {breakdown.correctAnswers > 0 && (
            <PointsRow
              label={translate("quiz.results.correctAnswers", { count: correctCount })}
              points={breakdown.correctAnswers}
            />
          )}
          {breakdown.perfectBonus > 0 && (
            <PointsRow
              label={translate("quiz.results.perfectBonus")}
              points={breakdown.perfectBonus}
            />
          )}
        </>
      )}
      <View
        accessible
        accessibilityLabel={`${totalLabel}: ${points}`}
        className="mt-1.5 flex-row items-center gap-2 border-t border-border pt-3"
      >
        <Text weight="medium" className="flex-1">
          {totalLabel}
        </Text>
        <Icon name="star" size={24} color="flame" />
        <Text variant="heading">{points}</Text>
      </View>
    </Card>
  );
}
