import type { ReactNode } from "react";
import { View } from "react-native";

import { Companion } from "@/components/companion/companion";
import { LessonText } from "@/components/lesson/lesson-text";
import { ContentDirection } from "@/components/ui/content-direction";
import { Text } from "@/components/ui/text";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useTranslation } from "@/hooks/use-translation";
import { isolateText } from "@/lib/bidi";
import { getDirection } from "@/lib/languages";
import type { Language } from "@/store/api/generated";

export function QuestionBubble({ text }: { text: string }): ReactNode {
  const { translate } = useTranslation();
  return (
    <View className="max-w-[92%] self-end rounded-card rounded-ee-md bg-primary px-4 py-3">
      <Text
        color="on-primary"
        selectable
        accessibilityLabel={translate("chat.youAsked", { text })}
      >
        {isolateText(text)}
      </Text>
    </View>
  );
}

type ReplyProps = {
  text: string;
  language: Language;
  /** Shown under the text, such as a button. */
  children?: ReactNode;
};

export function ReplyBubble({ text, language, children }: ReplyProps): ReactNode {
  const { translate } = useTranslation();
  return (
    <View className="max-w-[92%] gap-3 self-start rounded-card rounded-es-md bg-muted px-4 py-3">
      <ContentDirection direction={getDirection(language)}>
        <LessonText
          text={text}
          language={language}
          selectable
          accessibilityLabel={translate("chat.pipAnswered", { text })}
        />
      </ContentDirection>
      {children}
    </View>
  );
}

export function ThinkingIndicator(): ReactNode {
  const { translate } = useTranslation();
  const message = translate("chat.thinking");
  useAnnouncement(message);
  return (
    <View className="flex-row items-center gap-2">
      <Companion mood="thinking" size={72} />
      <Text color="muted-foreground" className="flex-1">
        {message}
      </Text>
    </View>
  );
}
