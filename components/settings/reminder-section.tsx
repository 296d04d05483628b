import { useState, type ReactNode } from "react";

import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { Row, RowGroup, SwitchRow } from "@/components/ui/row";
import { SectionTitle } from "@/components/ui/screen-header";
import { useAppDispatch } from "@/hooks/redux";
import { useCurrentUser } from "@/hooks/use-current-user";
import { usePushPermission } from "@/hooks/use-push-permission";
import { useServices } from "@/hooks/use-services";
import { useTimeLabel } from "@/hooks/use-time-label";
import { useTranslation } from "@/hooks/use-translation";
import { settingsChanged } from "@/store/slices/session";

export function ReminderSection(): ReactNode {
  const { translate } = useTranslation();
  const { TimePicker } = useServices();
  const dispatch = useAppDispatch();
  const profile = useCurrentUser();
  const { status, requestPermission, openSystemSettings } = usePushPermission();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const timeLabel = useTimeLabel(profile.reminder_time);
  const isDenied = status === "denied";
  const needsPermission =
    isDenied || (status === "undetermined" && profile.reminder_enabled);

  async function switchReminder(isOn: boolean): Promise<void> {
    dispatch(settingsChanged({ reminder_enabled: isOn }));
    if (isOn && status === "undetermined") {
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
            dispatch(settingsChanged({ reminder_time: time }));
          }}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
