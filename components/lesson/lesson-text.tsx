import type { ComponentProps, ReactNode } from "react";

import { Text } from "@/components/ui/text";
import { getDirection } from "@/lib/languages";
import { enforceDirection } from "@/lib/lesson-text";
import type { Language } from "@/store/api/generated";

type Props = Omit<ComponentProps<typeof Text>, "children"> & {
  text: string;
  language: Language;
};

/** A paragraph in a lesson's language. Render it inside that language's `ContentDirection`. */
export function LessonText({ text, language, ...textProps }: Props): ReactNode {
  return (
    <Text
      accessibilityLanguage={language}
      android_hyphenationFrequency="normal"
      {...textProps}
    >
      {enforceDirection(text, getDirection(language))}
    </Text>
  );
}
