import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";

import { Companion } from "@/components/companion/companion";
import { HeroCard } from "@/components/home/hero-card";
import { LessonRow } from "@/components/home/lesson-row";
import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { useAppSelector } from "@/hooks/redux";
import { useTheme } from "@/hooks/use-theme";
import { useTranslation } from "@/hooks/use-translation";
import type { StreakState } from "@/lib/streak";
import { selectOfflineLesson } from "@/store/library-selectors";

type Props = {
  status: "generating" | "failed" | "offline";
  streak: StreakState;
  onRetry: () => void;
  /** Offered after a failure, for a lesson that the user can do without. */
  onCancel?: () => void;
};

export function PendingLessonCard({
  status,
  streak,
  onRetry,
  onCancel,
}: Props): ReactNode {
  const { translate } = useTranslation();
  const { colors } = useTheme();
  const offlineLesson = useAppSelector(selectOfflineLesson);
  const isGenerating = status === "generating";
  return (
    <>
      <HeroCard
        illustration={
          <Companion
            mood={isGenerating ? "thinking" : "idle"}
            size={136}
            streak={streak.current}
          />
        }
        title={translate(`home.${status}Title`)}
        message={translate(`home.${status}Message`)}
      >
        {isGenerating ? (
          <ActivityIndicator
            size="large"
            color={colors.primary}
            accessibilityLabel={translate("common.loading")}
            className="h-14"
          />
        ) : (
          <Button label={translate("common.tryAgain")} onPress={onRetry} />
        )}
        {!isGenerating && onCancel && (
          <Button label={translate("common.cancel")} variant="link" onPress={onCancel} />
        )}
      </HeroCard>
      {status === "offline" && offlineLesson && !streak.is_today_done && (
        <>
          <Text color="muted-foreground">{translate("home.offlineStreakHint")}</Text>
          <LessonRow lesson={{ id: offlineLesson.id, title: offlineLesson.title }} />
        </>
      )}
    </>
  );
}
