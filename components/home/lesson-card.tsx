import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { LessonText } from "@/components/lesson/lesson-text";
import { TopicCover } from "@/components/topic-cover/topic-cover";
import { Button } from "@/components/ui/button";
import { ContentDirection } from "@/components/ui/content-direction";
import { Text } from "@/components/ui/text";
import { TopicChip } from "@/components/ui/topic-chip";
import { useAppSelector } from "@/hooks/redux";
import { useHasRoomForPictures } from "@/hooks/use-is-short-screen";
import { useIsSingleColumn } from "@/hooks/use-text-scale";
import { useTranslation } from "@/hooks/use-translation";
import { getDirection } from "@/lib/languages";
import type { LessonSummary } from "@/store/api/generated";

export function LessonCard({ lesson }: { lesson: LessonSummary }): ReactNode {
  const { translate } = useTranslation();
  const router = useRouter();
  const fullCoverHeight = useIsSingleColumn() ? 88 : 118;
  const coverHeight = useHasRoomForPictures() ? fullCoverHeight : 56;
  const isQuizStarted = useAppSelector(
    (state) => lesson.id in state.quiz.progressByLessonId,
  );
  const duration = translate("common.minutes", { count: lesson.reading_minutes });
  return (
    <View className="overflow-hidden rounded-hero border border-border bg-card">
      <TopicCover topicKey={lesson.topic_key} height={coverHeight} />
      <View className="gap-2.5 p-4">
        <View className="flex-row flex-wrap items-center gap-2">
          <TopicChip topicKey={lesson.topic_key} />
          <Text variant="caption" color="muted-foreground" className="shrink">
            {translate("home.todaysLesson", { duration })}
          </Text>
        </View>
        <ContentDirection direction={getDirection(lesson.language)}>
          <LessonText
            text={lesson.title}
            language={lesson.language}
            variant="heading"
            role="heading"
          />
        </ContentDirection>
        {lesson.is_off_topic && (
          <Text variant="caption" color="muted-foreground">
            {translate("home.offTopic")}
          </Text>
        )}
        <Button
          label={translate(isQuizStarted ? "home.continueLesson" : "home.startLesson")}
          onPress={() => router.navigate(`/lessons/${lesson.id}`)}
        />
      </View>
    </View>
  );
}
