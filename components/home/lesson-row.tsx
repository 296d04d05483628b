import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { CARD_CLASS_NAME } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { TOPICS } from "@/constants/topics";
import { useIsNarrowLine } from "@/hooks/use-text-scale";
import { useTopicColors } from "@/hooks/use-theme";
import { useTranslation } from "@/hooks/use-translation";
import { isolateText } from "@/lib/bidi";
import type { LessonSummary, TopicKey } from "@/store/api/generated";

const ICON_SIZE = 28;

function TopicIcon({ topicKey }: { topicKey: TopicKey }): ReactNode {
  const { text } = useTopicColors(topicKey);
  return <Icon name={TOPICS[topicKey].icon} size={ICON_SIZE} customColor={text} />;
}

type Props = {
  lesson: Pick<LessonSummary, "id" | "title"> &
    Partial<Pick<LessonSummary, "topic_key" | "correct_count" | "question_count">>;
};

/** Opens a lesson, and shows its score once it has one. */
export function LessonRow({ lesson }: Props): ReactNode {
  const { translate } = useTranslation();
  const router = useRouter();
  const hasRoomForIcon = !useIsNarrowLine();
  const { correct_count: correct = null, question_count: total = 0 } = lesson;
  const detail =
    correct === null
      ? translate("home.openLesson")
      : translate("home.readAgain", {
          score: translate("common.score", { correct, total }),
        });
  return (
    <Touchable
      accessibilityLabel={`${lesson.title}, ${detail}`}
      onPress={() => router.navigate(`/lessons/${lesson.id}`)}
      className={`${CARD_CLASS_NAME} flex-row items-center gap-3 px-4 py-3`}
    >
      {hasRoomForIcon &&
        (correct === null && lesson.topic_key ? (
          <TopicIcon topicKey={lesson.topic_key} />
        ) : (
          <Icon
            name={correct === null ? "book" : "checkmark-circle"}
            size={ICON_SIZE}
            color="primary"
          />
        ))}
      <View className="flex-1">
        <Text weight="medium">{isolateText(lesson.title)}</Text>
        <Text variant="caption" color="muted-foreground">
          {detail}
        </Text>
      </View>
      <Icon name="chevron-forward" size={20} color="muted-foreground" />
    </Touchable>
  );
}
