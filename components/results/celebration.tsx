import { useEffect, type ReactNode } from "react";
import { View } from "react-native";

import { Companion } from "@/components/companion/companion";
import { Confetti } from "@/components/results/confetti";
import { Text } from "@/components/ui/text";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useIsShortScreen } from "@/hooks/use-is-short-screen";
import { useTranslation } from "@/hooks/use-translation";
import { getScoreLevel } from "@/lib/quiz";
import { playSuccessHaptic } from "@/services/haptics";

type Props = { correctCount: number; questionCount: number; streak?: number };

/** The companion's celebration and the score. A low score is celebrated too. */
export function Celebration({ correctCount, questionCount, streak }: Props): ReactNode {
  const { translate } = useTranslation();
  const companionSize = useIsShortScreen() ? 128 : 184;
  const scoreLevel = getScoreLevel(correctCount, questionCount);
  const title = translate(`quiz.results.${scoreLevel}`);
  const score = translate("common.score", {
    correct: correctCount,
    total: questionCount,
  });
  useAnnouncement(`${title}\n${score}`);
  useEffect(playSuccessHaptic, []);

  return (
    <View className="gap-1">
      <View className="-mx-5 items-center overflow-hidden">
        {scoreLevel !== "finished" && <Confetti />}
        <Companion mood="cheer" size={companionSize} streak={streak} />
      </View>
      <Text variant="title" role="heading" isCentered>
        {title}
      </Text>
      <Text color="muted-foreground" isCentered>
        {score}
      </Text>
    </View>
  );
}
