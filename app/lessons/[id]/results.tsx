import { Redirect, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { AskButton } from "@/components/chat/ask-button";
import { Celebration } from "@/components/results/celebration";
import { PointsCard } from "@/components/results/points-card";
import { StreakCard } from "@/components/streak/streak-card";
import { BackToHomeButton } from "@/components/ui/back-to-home-button";
import { Notice } from "@/components/ui/notice";
import { Screen, ScreenFooter } from "@/components/ui/screen";
import { useAppSelector } from "@/hooks/redux";
import { useTranslation } from "@/hooks/use-translation";
import { selectHomeView } from "@/store/home-selectors";
import { selectUnsentAttemptCount } from "@/store/slices/attempts";

export default function ResultsRoute(): ReactNode {
  const { translate } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const result = useAppSelector((state) => state.quiz.latestResult);
  const home = useAppSelector(selectHomeView);
  const isWaitingForNetwork = useAppSelector(
    (state) => !state.device.isOnline && selectUnsentAttemptCount(state) > 0,
  );

  if (!result || result.lessonId !== id) {
    return <Redirect href={`/lessons/${id}`} />;
  }
  const score = {
    correctCount: result.correctCount,
    questionCount: result.questionCount,
  };

  return (
    <Screen
      footer={
        <ScreenFooter>
          <BackToHomeButton />
        </ScreenFooter>
      }
    >
      <Celebration {...score} streak={home?.streak.current} />
      <PointsCard {...score} points={result.points} />
      {home && (
        <StreakCard
          streak={home.streak.current}
          today={home.today}
          completedDates={home.completedDates}
        />
      )}
      <AskButton lessonId={id} />
      {isWaitingForNetwork && (
        <Notice kind="offline" message={translate("quiz.results.savedOffline")} />
      )}
    </Screen>
  );
}
