import type { ReactNode } from "react";
import { View } from "react-native";

import { AudioBar } from "@/components/audio/audio-bar";
import { LessonText } from "@/components/lesson/lesson-text";
import { TextSizeButton } from "@/components/preferences/text-size-button";
import { TopicCover } from "@/components/topic-cover/topic-cover";
import { Button } from "@/components/ui/button";
import { ContentDirection } from "@/components/ui/content-direction";
import { Notice } from "@/components/ui/notice";
import { Screen, ScreenFooter } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { Text } from "@/components/ui/text";
import { TopicChip } from "@/components/ui/topic-chip";
import { useHasRoomForPictures, useIsShortScreen } from "@/hooks/use-is-short-screen";
import { useIsSingleColumn } from "@/hooks/use-text-scale";
import { useTranslation } from "@/hooks/use-translation";
import { getDirection } from "@/lib/languages";
import { splitParagraphs } from "@/lib/lesson-text";
import type { ReadableLesson } from "@/lib/readable-lesson";

export const COVER_HEIGHT = 104;
const SHORT_COVER_HEIGHT = 64;

type Props = {
  lesson: ReadableLesson;
  /** Shown beside the topic, such as the reading time. */
  caption: string;
  quizLabel: string;
  onOpenQuiz: () => void;
  /** Icon buttons that follow the text-size button. */
  headerActions?: ReactNode;
  /** Shown beside the quiz button, or after the text when there is no room for both. */
  secondaryAction?: ReactNode;
};

/** A lesson to read or hear. Give it a `key` per lesson, so text and audio always match. */
export function LessonScreen({
  lesson,
  caption,
  quizLabel,
  onOpenQuiz,
  headerActions,
  secondaryAction,
}: Props): ReactNode {
  const { translate } = useTranslation();
  const { language } = lesson;
  const isSingleColumn = useIsSingleColumn();
  const coverHeight = useIsShortScreen() ? SHORT_COVER_HEIGHT : COVER_HEIGHT;
  const hasRoomForCover = useHasRoomForPictures();

  return (
    <Screen
      header={
        <ScreenHeader
          actions={
            <>
              <TextSizeButton />
              {headerActions}
            </>
          }
        />
      }
      footer={
        <ScreenFooter className="border-t border-border">
          <AudioBar lesson={lesson} />
          <View className="flex-row gap-3">
            {!isSingleColumn && secondaryAction}
            <Button
              label={quizLabel}
              className="min-w-[46%] flex-1"
              onPress={onOpenQuiz}
            />
          </View>
        </ScreenFooter>
      }
    >
      {hasRoomForCover && (
        <View className="-mt-2 overflow-hidden rounded-card">
          <TopicCover topicKey={lesson.topic_key} height={coverHeight} />
        </View>
      )}
      <View className="flex-row flex-wrap items-center gap-x-2.5 gap-y-1.5">
        <TopicChip topicKey={lesson.topic_key} />
        <Text variant="caption" color="muted-foreground">
          {caption}
        </Text>
      </View>
      {/* Above the text, so that a listener who never scrolls sees it too. */}
      {lesson.topic_key === "health" && (
        <Notice icon="medkit" message={translate("lesson.healthNotice")} />
      )}
      <ContentDirection direction={getDirection(language)} className="gap-3.5">
        <LessonText
          text={lesson.title}
          language={language}
          variant="title"
          role="heading"
        />
        {splitParagraphs(lesson.body).map((paragraph, index) => (
          <LessonText key={index} text={paragraph} language={language} variant="lesson" />
        ))}
      </ContentDirection>
      {isSingleColumn && secondaryAction}
    </Screen>
  );
}
