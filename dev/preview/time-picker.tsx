import { useState, type ReactNode } from "react";
import { Button } from "@/components/ui/button";
import { Sheet } from "@/components/ui/sheet";
import { FONT_FAMILIES } from "@/constants/typography";
import { useTheme } from "@/hooks/use-theme";
import { useTranslation } from "@/hooks/use-translation";
import type { TimePickerProps } from "@/services/time-picker";

/** The browser's time input, in place of the phone's picker. */
export function PreviewTimePicker({
  title,
  initialTime,
  onConfirm,
  onCancel,
}: TimePickerProps): ReactNode {
  const { translate } = useTranslation();
  const { colors, colorScheme } = useTheme();
  const [time, setTime] = useState(initialTime);
  return (
    <Sheet title={title} onClose={onCancel}>
      <input
        type="time"
        aria-label={title}
        value={time}
        onChange={(event) => setTime(event.target.value)}
        style={{
          alignSelf: "center",
          padding: 16,
          border: "none",
          borderRadius: 16,
          background: colors.muted,
          color: colors.foreground,
          colorScheme,
          font: `32px ${FONT_FAMILIES.medium}`,
        }}
      />
      <Button
        label={translate("common.done")}
        isDisabled={time === ""}
        onPress={() => onConfirm(time)}
      />
    </Sheet>
  );
}
