import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { MAX_FOOTER_TEXT_SCALE } from "@/components/ui/footer-note";
import { Icon } from "@/components/ui/icon";
import { ScreenFooter } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { TextField } from "@/components/ui/text-field";
import { Touchable } from "@/components/ui/touchable";
import { useAppSelector } from "@/hooks/redux";
import { useIsShortScreen } from "@/hooks/use-is-short-screen";
import type { QuestionDraft } from "@/hooks/use-question-draft";
import { useTranslation } from "@/hooks/use-translation";
import type { ChatResponse } from "@/store/api/generated";

const MAX_FIELD_HEIGHT = 132;
const SHORT_SCREEN_MAX_FIELD_HEIGHT = 92;

type Props = { lessonId: string; chat: ChatResponse; draft: QuestionDraft };

export function ChatComposer({ lessonId, chat, draft }: Props): ReactNode {
  const { translate } = useTranslation();
  const router = useRouter();
  const isOnline = useAppSelector((state) => state.device.isOnline);
  const maxFieldHeight = useIsShortScreen()
    ? SHORT_SCREEN_MAX_FIELD_HEIGHT
    : MAX_FIELD_HEIGHT;

  if (chat.remaining_question_count === 0) {
    return (
      <ScreenFooter className="border-t border-border">
        <Button
          label={translate("chat.backToLesson")}
          onPress={() => router.dismissTo(`/lessons/${lessonId}`)}
        />
      </ScreenFooter>
    );
  }

  const text = draft.isSending ? "" : draft.text;
  // Code points, as the server counts them. `maxLength` would silently cut pasted text.
  const length = [...text.trim()].length;
  const maxLength = chat.max_question_length;
  const isTooLong = length > maxLength;
  const canSend = isOnline && length > 0 && !isTooLong;

  return (
    <ScreenFooter className="border-t border-border">
      <TextField
        label={translate("chat.questionLabel")}
        isLabelHidden
        placeholder={translate("chat.questionLabel")}
        multiline
        readOnly={draft.isSending}
        value={text}
        onChangeText={draft.changeText}
        errorMessage={isTooLong ? translate("chat.tooLong", { max: maxLength }) : null}
        style={{ maxHeight: maxFieldHeight }}
        trailing={
          <Touchable
            accessibilityLabel={translate("chat.send")}
            disabled={!canSend}
            onPress={draft.sendDraft}
            className={`my-1 h-12 w-12 items-center justify-center self-end rounded-full ${canSend ? "bg-primary" : "bg-card-muted"}`}
          >
            <Icon name="arrow-up" color={canSend ? "on-primary" : "muted-foreground"} />
          </Touchable>
        }
      />
      <View className="-mt-1.5 flex-row justify-between gap-3 px-1">
        <Text
          variant="caption"
          color="muted-foreground"
          maxScale={MAX_FOOTER_TEXT_SCALE}
          className="shrink"
        >
          {isOnline
            ? translate("chat.questionsLeft", { count: chat.remaining_question_count })
            : translate("common.offlineTitle")}
        </Text>
        <Text
          variant="caption"
          maxScale={MAX_FOOTER_TEXT_SCALE}
          color={isTooLong ? "destructive" : "muted-foreground"}
          accessibilityLabel={translate("chat.lengthLabel", { length, max: maxLength })}
        >
          {`${length}/${maxLength}`}
        </Text>
      </View>
    </ScreenFooter>
  );
}
