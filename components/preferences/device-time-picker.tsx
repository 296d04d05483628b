import DateTimePicker, {
  DateTimePickerAndroid,
} from "@react-native-community/datetimepicker";
import { useState, type ReactNode } from "react";
import { Platform } from "react-native";

import { Button } from "@/components/ui/button";
import { Sheet } from "@/components/ui/sheet";
import { useMountEffect } from "@/hooks/use-mount-effect";
import { useTheme } from "@/hooks/use-theme";
import { useTranslation } from "@/hooks/use-translation";
import {
  convertDateToTime,
  convertTimeToDate,
  TIME_OF_DAY_ZONE,
} from "@/lib/time-of-day";
import type { TimePickerProps } from "@/services/time-picker";

function AndroidTimePicker({ initialTime, onConfirm, onCancel }: TimePickerProps): null {
  useMountEffect(() =>
    DateTimePickerAndroid.open({
      mode: "time",
      timeZoneName: TIME_OF_DAY_ZONE,
      value: convertTimeToDate(initialTime),
      onChange: ({ type }, date) =>
        type === "set" && date ? onConfirm(convertDateToTime(date)) : onCancel(),
    }),
  );
  return null;
}

function IosTimePicker({
  title,
  initialTime,
  onConfirm,
  onCancel,
}: TimePickerProps): ReactNode {
  const { translate } = useTranslation();
  const { colorScheme } = useTheme();
  const [date, setDate] = useState(() => convertTimeToDate(initialTime));
  return (
    <Sheet title={title} onClose={onCancel} isContentDraggable={false}>
      <DateTimePicker
        mode="time"
        display="spinner"
        timeZoneName={TIME_OF_DAY_ZONE}
        themeVariant={colorScheme}
        value={date}
        onChange={(_event, newDate) => newDate && setDate(newDate)}
        style={{ alignSelf: "center" }}
      />
      <Button
        label={translate("common.done")}
        onPress={() => onConfirm(convertDateToTime(date))}
      />
    </Sheet>
  );
}

export const DeviceTimePicker =
  Platform.OS === "android" ? AndroidTimePicker : IosTimePicker;
