import type { ReactNode } from "react";
import { View } from "react-native";

import { Companion } from "@/components/companion/companion";
import {
  DISPLAY_NAME_ERROR_CODES,
  DisplayNameField,
} from "@/components/settings/display-name-field";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { IconTile } from "@/components/ui/icon-tile";
import { ErrorNotice } from "@/components/ui/notice";
import { Screen, ScreenFooter } from "@/components/ui/screen";
import { ScreenHeader, ScreenTitle } from "@/components/ui/screen-header";
import { SpeechBubble } from "@/components/ui/speech-bubble";
import { Text } from "@/components/ui/text";
import { useAppDispatch, useAppSelector } from "@/hooks/redux";
import { useAsyncAction } from "@/hooks/use-async-action";
import { useFormErrors } from "@/hooks/use-form-errors";
import { useProfileEditor } from "@/hooks/use-profile-editor";
import { usePushPermission } from "@/hooks/use-push-permission";
import { useIsSingleColumn } from "@/hooks/use-text-scale";
import { useTimeLabel } from "@/hooks/use-time-label";
import { useTranslation } from "@/hooks/use-translation";
import type { TimeOfDay } from "@/lib/time-of-day";
import type { TopicKey } from "@/store/api/generated";
import { displayNameTyped } from "@/store/slices/account";

type Props = { topicKeys: TopicKey[]; reminderTime: TimeOfDay };

/** Takes the display name, explains the reminder before the system asks, and saves the profile. */
export function ProfileForm({ topicKeys, reminderTime }: Props): ReactNode {
  const { translate } = useTranslation();
  const { profile, saveProfile, error } = useProfileEditor();
  const { status, requestPermission } = usePushPermission();
  const dispatch = useAppDispatch();
  const displayName =
    useAppSelector((state) => state.account.displayNameDraft) ?? profile.display_name;
  const timeLabel = useTimeLabel(reminderTime);
  const { fieldMessages, formError } = useFormErrors(error, {
    name: DISPLAY_NAME_ERROR_CODES,
  });
  const isSingleColumn = useIsSingleColumn();
  const canAskPermission = status === "undetermined";

  const submission = useAsyncAction(async (isReminderEnabled: boolean) => {
    if (isReminderEnabled && canAskPermission) {
      // A failed prompt must not block the first lesson; Settings offers it again.
      await requestPermission().catch(() => undefined);
    }
    await saveProfile({
      display_name: displayName,
      topic_keys: topicKeys,
      reminder_time: reminderTime,
      reminder_enabled: isReminderEnabled,
    });
  });

  const skipButton = status !== "denied" && (
    <Button
      label={translate("onboarding.skipReminder")}
      variant="link"
      onPress={() => submission.runAction(false)}
    />
  );
  // With large text, a second button in the footer would leave the keyboard no room.
  const footer = (
    <ScreenFooter>
      <Button
        label={translate(canAskPermission ? "onboarding.remindMe" : "onboarding.start")}
        isLoading={submission.isRunning}
        onPress={() => submission.runAction(true)}
      />
      {!isSingleColumn && skipButton}
    </ScreenFooter>
  );

  return (
    <Screen header={<ScreenHeader />} footer={footer}>
      <ScreenTitle title={translate("onboarding.profileTitle")} />
      <SpeechBubble
        speaker={<Companion mood="wave" size={84} />}
        message={translate("onboarding.nameQuestion")}
      />
      <DisplayNameField
        value={displayName}
        errorMessage={fieldMessages.name}
        onChangeText={(text) => dispatch(displayNameTyped(text))}
      />
      {status !== "denied" && (
        <Card className="gap-2.5">
          <View className="flex-row items-center gap-3">
            <IconTile icon="notifications" />
            <Text weight="medium" className="flex-1">
              {translate("onboarding.reminderTitle", { time: timeLabel })}
            </Text>
          </View>
          <Text color="muted-foreground">{translate("onboarding.reminderReason")}</Text>
          {canAskPermission && (
            <Text color="muted-foreground">
              {translate("onboarding.permissionNotice")}
            </Text>
          )}
        </Card>
      )}
      {isSingleColumn && skipButton}
      <ErrorNotice error={formError} />
    </Screen>
  );
}
