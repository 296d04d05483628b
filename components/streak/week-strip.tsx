import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useTranslation } from "@/hooks/use-translation";
import { getWeekDates, type LocalDate } from "@/lib/dates";
import { formatLocalDate } from "@/lib/format";

type Props = {
  today: LocalDate;
  completedDates: LocalDate[];
  /** The fill of a day that is not completed, to suit the surface behind it. */
  emptyDayClassName?: string;
};

/** Monday to Sunday of this week, with a check on each completed day. */
export function WeekStrip({
  today,
  completedDates,
  emptyDayClassName = "bg-card-muted",
}: Props): ReactNode {
  const { translate, language } = useTranslation();
  const weekDates = getWeekDates(today);
  const weekdayInitials = [...translate("common.weekdayInitials")];
  const completedDayNames = weekDates
    .filter((date) => completedDates.includes(date))
    .map((date) => formatLocalDate(date, language, { weekday: "long" }));

  function getDayClassName(date: LocalDate): string {
    if (completedDates.includes(date)) {
      return "bg-flame";
    }
    return date === today ? "border-2 border-dashed border-flame" : emptyDayClassName;
  }

  return (
    <View
      accessible
      role="img"
      accessibilityLabel={
        completedDayNames.length > 0
          ? translate("common.weekDone", { days: completedDayNames.join(", ") })
          : translate("common.weekEmpty")
      }
      className="flex-row justify-between"
    >
      {weekDates.map((date, index) => (
        <View key={date} className="items-center gap-1">
          <Text
            variant="caption"
            color={date === today ? "foreground" : "muted-foreground"}
            weight={date === today ? "bold" : "regular"}
            maxScale={1.4}
          >
            {weekdayInitials[index]}
          </Text>
          <View
            className={`h-8 w-8 items-center justify-center rounded-full ${getDayClassName(date)}`}
          >
            {completedDates.includes(date) && (
              <Icon name="checkmark" size={18} color="on-flame" />
            )}
          </View>
        </View>
      ))}
    </View>
  );
}
