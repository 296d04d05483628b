import { useState, type ReactNode } from "react";

import { Button } from "@/components/ui/button";
import { ErrorNotice, Notice } from "@/components/ui/notice";
import { Row, RowGroup, SwitchRow } from "@/components/ui/row";
import { SectionTitle } from "@/components/ui/screen-header";
import { useProfileEditor } from "@/hooks/use-profile-editor";
import { usePushPermission } from "@/hooks/use-push-permission";
import { useServices } from "@/hooks/use-services";
import { useTimeLabel } from "@/hooks/use-time-label";
import { useTranslation } from "@/hooks/use-translation";

export function ReminderSection(): ReactNode {
  const { translate } = useTranslation();
  const { TimePicker } = useServices();
  const { profile, saveProfile, error } = useProfileEditor();
  const { status, requestPermission, openSystemSettings } = usePushPermission();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const timeLabel = useTimeLabel(profile.reminder_time);
  const isDenied = status === "denied";
  const needsPermission =
    isDenied || (status === "undetermined" && profile.reminder_enabled);

  async function switchReminder(isOn: boolean): Promise<void> {
    const isSaved = await saveProfile({ reminder_enabled: isOn });
    if (isSaved && isOn && status === "undetermined") {
      await requestPermission();
    }
  }

  return (
    <>
      <SectionTitle title={translate("settings.notifications")} />
      <RowGroup>
        <SwitchRow
          icon="notifications"
          label={translate("settings.reminder")}
          detail={translate("settings.reminderDetail")}
          isOn={profile.reminder_enabled}
          onChange={switchReminder}
        />
        {profile.reminder_enabled && (
          <Row
            icon="time"
            label={translate("settings.reminderTime")}
            detail={timeLabel}
            onPress={() => setIsPickerOpen(true)}
          />
        )}
      </RowGroup>
      <ErrorNotice error={error} />
      {needsPermission && (
        <Notice
          kind="warning"
          icon="notifications-off"
          message={translate("settings.notificationsOff")}
        >
          <Button
            label={translate(
              isDenied
                ? "settings.enableInSystemSettings"
                : "settings.allowNotifications",
            )}
            variant="secondary"
            isCompact
            onPress={isDenied ? openSystemSettings : requestPermission}
          />
        </Notice>
      )}
      {isPickerOpen && (
        <TimePicker
          title={translate("settings.reminderTime")}
          initialTime={profile.reminder_time}
          onConfirm={(time) => {
            setIsPickerOpen(false);
            void saveProfile({ reminder_time: time });
          }}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
