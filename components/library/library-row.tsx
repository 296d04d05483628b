import { useRouter } from "expo-router";
import { memo, type ReactNode } from "react";
import { View } from "react-native";

import { CARD_CLASS_NAME } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { TopicBadge } from "@/components/ui/topic-badge";
import { Touchable } from "@/components/ui/touchable";
import { useIsSingleColumn } from "@/hooks/use-text-scale";
import { useTranslation } from "@/hooks/use-translation";
import { isolateText } from "@/lib/bidi";
import { formatLocalDate } from "@/lib/format";
import type { LessonSummary } from "@/store/api/generated";

export const LibraryRow = memo(function LibraryRow({
  lesson,
}: {
  lesson: LessonSummary;
}): ReactNode {
  const { translate, language } = useTranslation();
  const router = useRouter();
  const isSingleColumn = useIsSingleColumn();
  const topic = translate(`topics.${lesson.topic_key}`);
  const date = formatLocalDate(lesson.local_date, language, {
    day: "numeric",
    month: "long",
  });
  const status =
    lesson.correct_count === null
      ? translate("library.quizNotTaken")
      : translate("common.score", {
          correct: lesson.correct_count,
          total: lesson.question_count,
        });

  return (
    <Touchable
      accessibilityLabel={[lesson.title, topic, date, status].join(", ")}
      onPress={() => router.navigate(`/lessons/${lesson.id}`)}
      className={`${CARD_CLASS_NAME} flex-row items-center gap-3 px-4 py-3`}
    >
      {!isSingleColumn && <TopicBadge topicKey={lesson.topic_key} />}
      <View className="flex-1 gap-0.5">
        <Text weight="medium">{isolateText(lesson.title)}</Text>
        <Text variant="caption" color="muted-foreground">
          {translate("library.topicAndDate", { topic, date })}
        </Text>
        <Text
          variant="caption"
          weight="medium"
          color={lesson.is_completed ? "primary" : "muted-foreground"}
        >
          {status}
        </Text>
      </View>
      <Icon name="chevron-forward" size={20} color="muted-foreground" />
    </Touchable>
  );
});
