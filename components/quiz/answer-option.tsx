import type { ReactNode } from "react";
import { View } from "react-native";

import { LessonText } from "@/components/lesson/lesson-text";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useIsNarrowLine } from "@/hooks/use-text-scale";
import { useTranslation } from "@/hooks/use-translation";
import { createTranslate } from "@/lib/i18n";
import type { Language } from "@/store/api/generated";

const MARK_APPEARANCES = {
  correct: {
    className: "border-primary bg-primary-tint",
    badgeClassName: "bg-primary",
    icon: "checkmark",
  },
  incorrect: {
    className: "border-destructive bg-destructive-tint",
    badgeClassName: "bg-destructive",
    icon: "close",
  },
} as const;

export type OptionMark = keyof typeof MARK_APPEARANCES;

type Props = {
  option: string;
  optionIndex: number;
  language: Language;
  mark: OptionMark | null;
  isDisabled: boolean;
  onPress: () => void;
};

export function AnswerOption({
  option,
  optionIndex,
  language,
  mark,
  isDisabled,
  onPress,
}: Props): ReactNode {
  const { translate } = useTranslation();
  const appearance = mark && MARK_APPEARANCES[mark];
  const isNarrowLine = useIsNarrowLine();
  const letter = createTranslate(language)("quiz.optionLetters").charAt(optionIndex);

  return (
    <Touchable
      testID="answer-option"
      accessibilityLabel={mark ? translate(`quiz.${mark}Option`, { option }) : option}
      accessibilityLanguage={mark ? undefined : language}
      disabled={isDisabled}
      onPress={onPress}
      className={`flex-row items-center gap-3 rounded-option border p-3.5 ${appearance?.className ?? "border-border bg-card"}`}
    >
      {(appearance || !isNarrowLine) && (
        <View
          className={`h-8 w-8 items-center justify-center rounded-full ${appearance?.badgeClassName ?? "bg-card-muted"}`}
        >
          {appearance ? (
            <Icon name={appearance.icon} size={20} color="background" />
          ) : (
            <Text
              variant="caption"
              weight="medium"
              color="muted-foreground"
              maxScale={1.3}
            >
              {letter}
            </Text>
          )}
        </View>
      )}
      <LessonText text={option} language={language} className="min-w-0 flex-1" />
    </Touchable>
  );
}
