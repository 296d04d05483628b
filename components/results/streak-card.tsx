import type { ReactNode } from "react";
import { View } from "react-native";

import { countLeaves } from "@/components/companion/sprout";
import { WeekStrip } from "@/components/streak/week-strip";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useTranslation } from "@/hooks/use-translation";
import type { LocalDate } from "@/lib/dates";

type Props = { streak: number; today: LocalDate; completedDates: LocalDate[] };

export function StreakCard({ streak, today, completedDates }: Props): ReactNode {
  const { translate } = useTranslation();
  const hasNewLeaf = streak > 0 && countLeaves(streak) > countLeaves(streak - 1);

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
      {hasNewLeaf && (
        <View className="flex-row items-center gap-2 pt-1">
          <Icon name="leaf" color="primary" />
          <Text weight="medium" className="flex-1">
            {translate("quiz.results.newLeaf")}
          </Text>
        </View>
      )}
    </View>
  );
}
