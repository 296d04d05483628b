import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { Icon } from "@/components/ui/icon";
import { getLeagueTier, LEAGUE_TIERS } from "@/constants/league-tiers";
import { COLORS } from "@/constants/theme";
import { useTranslation } from "@/hooks/use-translation";

type BadgeProps = { tier: number; size: number; isLocked?: boolean };

export function TierBadge({ tier, size, isLocked = false }: BadgeProps): ReactNode {
  const { color, path } = getLeagueTier(tier);
  const shape = { width: size, height: size, borderRadius: size * 0.32 };
  return isLocked ? (
    <View className="items-center justify-center bg-muted" style={shape}>
      <Icon name="lock-closed" size={size * 0.42} color="outline" />
    </View>
  ) : (
    <View
      className="items-center justify-center"
      style={[shape, { backgroundColor: color }]}
    >
      <Svg width={size * 0.6} height={size * 0.6} viewBox="0 0 24 24">
        <Path d={path} fillRule="evenodd" fill={COLORS.light["on-primary"]} />
      </Svg>
    </View>
  );
}

/** All five tiers: the current one enlarged, the higher ones locked. */
export function TierBadges({ currentTier }: { currentTier: number }): ReactNode {
  const { translate } = useTranslation();
  return (
    <View
      accessible
      role="img"
      accessibilityLabel={translate("league.tierPosition", {
        tier: currentTier,
        total: LEAGUE_TIERS.length,
      })}
      className="flex-row items-center justify-center gap-2"
    >
      {LEAGUE_TIERS.map(({ key }, index) => (
        <TierBadge
          key={key}
          tier={index + 1}
          size={index + 1 === currentTier ? 70 : 44}
          isLocked={index + 1 > currentTier}
        />
      ))}
    </View>
  );
}
