import { useState, type ReactNode } from "react";
import { View } from "react-native";

import { TopicSheet } from "@/components/extra-lessons/topic-sheet";
import { DayCompletedCard } from "@/components/home/day-completed-card";
import { PendingLessonCard } from "@/components/home/pending-lesson-card";
import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { useExtraLesson } from "@/hooks/use-extra-lesson";
import { useTranslation } from "@/hooks/use-translation";
import type { HomeView } from "@/store/home-selectors";

type Props = {
  home: HomeView;
  /** Puts the buttons in Home's main card, once today's lesson is done. */
  isPrimary?: boolean;
};

/** A Premium user's "New lesson" buttons, and the states of the lesson that they request. */
export function NewLesson({ home, isPrimary = false }: Props): ReactNode {
  const { translate } = useTranslation();
  const { status, requestLesson, retryRequest, cancelRequest } = useExtraLesson(home);
  const [isChoosingTopic, setIsChoosingTopic] = useState(false);

  if (status === "generating" || status === "failed") {
    return (
      <PendingLessonCard
        status={status}
        streak={home.streak}
        onRetry={retryRequest}
        onCancel={cancelRequest}
      />
    );
  }
  if (status === "capped") {
    return isPrimary ? (
      <DayCompletedCard variant="capped" streak={home.streak.current} />
    ) : (
      <Notice icon="moon" message={translate("home.cappedMessage")} />
    );
  }

  const actions =
    status === "offline" ? (
      <Notice kind="offline" message={translate("home.extraOffline")}>
        <Button
          label={translate("common.tryAgain")}
          variant="secondary"
          isCompact
          onPress={retryRequest}
        />
      </Notice>
    ) : (
      <View className="gap-1">
        <Button
          label={translate("home.newLesson")}
          icon="add"
          variant={isPrimary ? "primary" : "tinted"}
          isLoading={status === "requesting"}
          onPress={() => requestLesson(null)}
        />
        <Button
          label={translate("home.chooseTopic")}
          variant="link"
          onPress={() => setIsChoosingTopic(status !== "requesting")}
        />
        {isChoosingTopic && (
          <TopicSheet
            onSelect={(topicKey) => {
              setIsChoosingTopic(false);
              requestLesson(topicKey);
            }}
            onClose={() => setIsChoosingTopic(false)}
          />
        )}
      </View>
    );
  return isPrimary ? (
    <DayCompletedCard variant="premium" streak={home.streak.current}>
      {actions}
    </DayCompletedCard>
  ) : (
    actions
  );
}
