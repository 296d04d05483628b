import type { ReactNode } from "react";
import { View } from "react-native";

import { WeekStrip } from "@/components/streak/week-strip";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useTranslation } from "@/hooks/use-translation";
import type { LocalDate } from "@/lib/dates";
import { countDaysToNextLeaf } from "@/lib/streak";

type Props = { streak: number; today: LocalDate; completedDates: LocalDate[] };

export function StreakCard({ streak, today, completedDates }: Props): ReactNode {
  const { translate } = useTranslation();
  const hasNewLeaf = countDaysToNextLeaf(streak - 1) === 1;
  const daysToNextLeaf = countDaysToNextLeaf(streak);
  const leafMessage = hasNewLeaf
    ? translate("quiz.results.newLeaf")
    : daysToNextLeaf !== null && translate("streak.nextLeaf", { count: daysToNextLeaf });

  return (
    <View className="gap-2.5 rounded-card bg-streak-tint p-4">
      <View className="flex-row items-center gap-2">
        <Icon name="flame" size={26} color="flame" />
        <Text variant="heading" color="streak" className="flex-1">
          {translate("common.streak", { count: streak })}
        </Text>
      </View>
      <WeekStrip
        today={today}
        completedDates={completedDates}
        emptyDayClassName="bg-background"
      />
      {leafMessage !== false && (
        <View className="flex-row items-center gap-2 pt-1">
          <Icon name="leaf" color="primary" />
          <Text
            variant={hasNewLeaf ? "body" : "caption"}
            weight="medium"
            className="flex-1"
          >
            {leafMessage}
          </Text>
        </View>
      )}
    </View>
  );
}
