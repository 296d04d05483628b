import { useState, type ReactNode } from "react";
import { View } from "react-native";

import { Companion } from "@/components/companion/companion";
import { TierBadge } from "@/components/league/tier-badge";
import { Button } from "@/components/ui/button";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { getLeagueTier } from "@/constants/league-tiers";
import { useTranslation } from "@/hooks/use-translation";
import type { LeagueResult } from "@/store/api/generated";
import { useMarkLeagueResultSeenMutation } from "@/store/api/leagues";

/** The companion's report of the user's last week. It closes at once, even offline. */
export function LeagueResultSheet({ result }: { result: LeagueResult }): ReactNode {
  const { translate } = useTranslation();
  const [markResultSeen] = useMarkLeagueResultSeenMutation();
  const [isDismissed, setIsDismissed] = useState(false);
  if (isDismissed) {
    return null;
  }

  function dismissResult(): void {
    setIsDismissed(true);
    void markResultSeen(result.week_start);
  }

  const { rank, rank_zone, new_tier } = result;
  const league = translate(`league.names.${getLeagueTier(new_tier).key}`);
  return (
    <Sheet title={translate(`league.resultTitles.${rank_zone}`)} onClose={dismissResult}>
      <View className="flex-row items-center justify-center gap-3">
        <Companion mood={rank_zone === "promotion" ? "cheer" : "wave"} size={150} />
        <TierBadge tier={new_tier} size={84} />
      </View>
      <Text isCentered>
        {translate(`league.resultMessages.${rank_zone}`, { rank, league })}
      </Text>
      <Button label={translate("common.continue")} onPress={dismissResult} />
    </Sheet>
  );
}
