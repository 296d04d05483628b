import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Rect } from "react-native-svg";

import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { useTheme } from "@/hooks/use-theme";
import { useTranslation } from "@/hooks/use-translation";
import { formatLocalDate, formatNumber } from "@/lib/format";
import type { WeekProgress } from "@/store/api/generated";

const MAX_BAR_HEIGHT = 88;
const BAR_SHAPE = { x: "13%", width: "74%", rx: 6 };
/** A lesson a day fills a bar, so that a first lesson does not. */
const MIN_FULL_BAR_COUNT = 7;

type BarProps = { count: number; fullBarCount: number; isCurrent: boolean };

function WeekBar({ count, fullBarCount, isCurrent }: BarProps): ReactNode {
  const { colors } = useTheme();
  const { language } = useTranslation();
  const height = (MAX_BAR_HEIGHT * count) / fullBarCount;
  return (
    <View className="flex-1 gap-1">
      {(count > 0 || isCurrent) && (
        <Text
          variant="caption"
          weight="medium"
          color={isCurrent ? "primary" : "muted-foreground"}
          maxScale={fullBarCount < 100 ? 1.4 : 1}
          isCentered
        >
          {formatNumber(count, language)}
        </Text>
      )}
      <Svg width="100%" height={MAX_BAR_HEIGHT}>
        <Rect {...BAR_SHAPE} height={MAX_BAR_HEIGHT} fill={colors["card-muted"]} />
        <Rect
          {...BAR_SHAPE}
          y={MAX_BAR_HEIGHT - height}
          height={height}
          fill={isCurrent ? colors.primary : colors["primary-soft"]}
        />
      </Svg>
    </View>
  );
}

/** `weeks` is in date order and ends with the current week. */
export function WeeklyChart({ weeks }: { weeks: WeekProgress[] }): ReactNode {
  const { translate, language } = useTranslation();
  const fullBarCount = Math.max(
    MIN_FULL_BAR_COUNT,
    ...weeks.map((week) => week.lesson_count),
  );
  const dates = weeks.map((week) =>
    formatLocalDate(week.week_start, language, { day: "numeric", month: "short" }),
  );
  const description = weeks
    .map((week, index) =>
      translate("progress.weekSummary", {
        date: dates[index] ?? "",
        lessons: translate("progress.lessons", { count: week.lesson_count }),
      }),
    )
    .join(" ");

  return (
    <Card className="gap-2">
      <Text role="heading" weight="medium">
        {translate("progress.chartTitle")}
      </Text>
      <View accessible role="img" accessibilityLabel={description} className="gap-1.5">
        <View className="flex-row items-end">
          {weeks.map((week, index) => (
            <WeekBar
              key={week.week_start}
              count={week.lesson_count}
              fullBarCount={fullBarCount}
              isCurrent={index === weeks.length - 1}
            />
          ))}
        </View>
        <View className="flex-row justify-between gap-3 px-1">
          <Text variant="caption" color="muted-foreground">
            {dates[0]}
          </Text>
          <Text variant="caption" weight="medium" color="primary" className="shrink">
            {translate("home.thisWeek")}
          </Text>
        </View>
      </View>
    </Card>
  );
}
