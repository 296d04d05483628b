import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useTranslation } from "@/hooks/use-translation";
import { formatNumber } from "@/lib/format";

export function StreakBadge({ dayCount }: { dayCount: number }): ReactNode {
  const { translate, language } = useTranslation();
  return (
    <View
      accessible
      role="img"
      accessibilityLabel={translate("common.streak", { count: dayCount })}
      className="flex-row items-center gap-1.5 rounded-full bg-streak-tint py-1.5 pe-3.5 ps-3"
    >
      <Icon name="flame" color="flame" />
      <Text variant="button" weight="bold" color="streak" maxScale={1.4}>
        {formatNumber(dayCount, language)}
      </Text>
    </View>
  );
}
