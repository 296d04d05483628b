import { useState, type ReactNode } from "react";
import { View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useServices } from "@/hooks/use-services";
import { useTimeLabel } from "@/hooks/use-time-label";
import { useTranslation } from "@/hooks/use-translation";
import type { TimeOfDay } from "@/lib/time-of-day";

/** The button sits in a fixed footer, which must leave room for the topics. */
const MAX_TEXT_SCALE = 1.3;

type Props = { time: TimeOfDay; onChange: (time: TimeOfDay) => void };

export function ReminderTimeButton({ time, onChange }: Props): ReactNode {
  const { translate } = useTranslation();
  const { TimePicker } = useServices();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const label = translate("settings.reminder");
  const timeLabel = useTimeLabel(time);
  return (
    <>
      <Touchable
        accessibilityLabel={`${label}, ${timeLabel}`}
        onPress={() => setIsPickerOpen(true)}
        className="flex-row items-center gap-2.5"
      >
        <Icon name="notifications-outline" />
        <Text weight="medium" maxScale={MAX_TEXT_SCALE} className="flex-1">
          {label}
        </Text>
        <View className="min-h-12 justify-center rounded-full bg-card-muted px-4">
          <Text weight="medium" maxScale={MAX_TEXT_SCALE}>
            {timeLabel}
          </Text>
        </View>
      </Touchable>
      {isPickerOpen && (
        <TimePicker
          title={translate("settings.reminderTime")}
          initialTime={time}
          onConfirm={(newTime) => {
            setIsPickerOpen(false);
            onChange(newTime);
          }}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
