import type { ReactNode } from "react";

import { ContentDirection } from "@/components/ui/content-direction";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { createTranslate } from "@/lib/i18n";
import { getDirection } from "@/lib/languages";
import type { ChatMessageResponse, LessonResponse } from "@/store/api/generated";

const SUGGESTION_KEYS = ["simpler", "example", "importance", "more", "remember"] as const;

type Props = {
  lesson: LessonResponse;
  messages: ChatMessageResponse[];
  onSelect: (text: string) => void;
};

/** Questions in the lesson's language that the user has not asked yet. */
export function SuggestedQuestions({ lesson, messages, onSelect }: Props): ReactNode {
  const translate = createTranslate(lesson.language);
  const suggestions = SUGGESTION_KEYS.map((key) =>
    translate(`chat.suggestions.${key}`, { subtopic: lesson.subtopic }),
  )
    .filter((text) => !messages.some((message) => message.text === text))
    .slice(0, messages.length === 0 ? 3 : 2);

  return (
    <ContentDirection
      direction={getDirection(lesson.language)}
      className="items-end gap-2"
    >
      {suggestions.map((text) => (
        <Touchable
          key={text}
          accessibilityLabel={text}
          onPress={() => onSelect(text)}
          className="max-w-full justify-center rounded-hero bg-primary-tint px-4 py-2.5"
        >
          <Text color="primary" weight="medium">
            {text}
          </Text>
        </Touchable>
      ))}
    </ContentDirection>
  );
}
