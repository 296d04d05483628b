import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { CARD_CLASS_NAME } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useTranslation } from "@/hooks/use-translation";
import { isolateText } from "@/lib/bidi";
import type { LessonSummary } from "@/store/api/generated";

type Props = {
  lesson: Pick<LessonSummary, "id" | "title"> &
    Partial<Pick<LessonSummary, "correct_count" | "question_count">>;
};

/** Opens a lesson, and shows its score once it has one. */
export function LessonRow({ lesson }: Props): ReactNode {
  const { translate } = useTranslation();
  const router = useRouter();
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
      <Icon
        name={correct === null ? "book" : "checkmark-circle"}
        size={28}
        color="primary"
      />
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
