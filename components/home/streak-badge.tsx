import { useState, type ReactNode } from "react";

import { StreakSheet } from "@/components/streak/streak-sheet";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useTranslation } from "@/hooks/use-translation";
import { formatNumber } from "@/lib/format";
import type { HomeView } from "@/store/home-selectors";

export function StreakBadge({ home }: { home: HomeView }): ReactNode {
  const { translate, language } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const dayCount = home.streak.current;
  return (
    <>
      <Touchable
        accessibilityLabel={translate("common.streak", { count: dayCount })}
        onPress={() => setIsSheetOpen(true)}
        className="flex-row items-center gap-1.5 rounded-full bg-streak-tint pe-3.5 ps-3"
      >
        <Icon name="flame" color="flame" />
        <Text variant="button" weight="bold" color="streak" maxScale={1.4}>
          {formatNumber(dayCount, language)}
        </Text>
      </Touchable>
      {isSheetOpen && <StreakSheet home={home} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
