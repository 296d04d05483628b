import type { ComponentType } from "react";

import type { TimeOfDay } from "@/lib/time-of-day";

export type TimePickerProps = {
  title: string;
  initialTime: TimeOfDay;
  onConfirm: (time: TimeOfDay) => void;
  onCancel: () => void;
};

/** The system's time picker, open for as long as it is mounted. */
export type TimePicker = ComponentType<TimePickerProps>;
