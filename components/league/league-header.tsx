import type { ReactNode } from "react";
import { View } from "react-native";

import { TierBadges } from "@/components/league/tier-badge";
import { Text } from "@/components/ui/text";
import {
  getLeagueTier,
  LEAGUE_TIERS,
  PROMOTED_RANK_COUNT,
} from "@/constants/league-tiers";
import { useHasRoomForPictures } from "@/hooks/use-is-short-screen";
import { useTranslation } from "@/hooks/use-translation";
import { formatTimeLeft } from "@/lib/time-left";

/** Keeps the first ranks in view under the header. */
const MAX_SUBTITLE_SCALE = 1.3;

type Props = { tier: number; userRank: number | undefined; minutesLeft: number };

export function LeagueHeader({ tier, userRank, minutesLeft }: Props): ReactNode {
  const { translate } = useTranslation();
  const hasRoomForBadges = useHasRoomForPictures();
  const goal =
    tier < LEAGUE_TIERS.length
      ? translate("league.promotionRule", { size: PROMOTED_RANK_COUNT })
      : translate("league.highestTier");
  const deadline =
    minutesLeft > 0
      ? translate("league.timeLeft", { duration: formatTimeLeft(minutesLeft, translate) })
      : translate("league.weekEnded");
  return (
    <View className="gap-2.5">
      {hasRoomForBadges && <TierBadges currentTier={tier} />}
      <View className="gap-0.5">
        <Text variant="title" role="heading" isCentered>
          {translate(`league.names.${getLeagueTier(tier).key}`)}
        </Text>
        <Text color="muted-foreground" maxScale={MAX_SUBTITLE_SCALE} isCentered>
          {userRank ? `${translate("league.rank", { rank: userRank })} · ${goal}` : goal}
        </Text>
        <Text color="streak" weight="medium" maxScale={MAX_SUBTITLE_SCALE} isCentered>
          {deadline}
        </Text>
      </View>
    </View>
  );
}
