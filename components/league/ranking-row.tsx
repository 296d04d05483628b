import type { ReactNode } from "react";
import { View } from "react-native";

import { Avatar } from "@/components/ui/avatar";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import type { ColorName } from "@/constants/theme";
import { useIsSingleColumn, useTextScale } from "@/hooks/use-text-scale";
import { useTranslation } from "@/hooks/use-translation";
import { isolateText } from "@/lib/bidi";
import { formatNumber } from "@/lib/format";
import type { LeagueMemberResponse, RankedUser, RankZone } from "@/store/api/generated";

/** A member of the group, or a friend, who is in no zone. */
export type RankingEntry = RankedUser & Partial<LeagueMemberResponse>;

const ZONE_COLORS: Record<RankZone, ColorName> = {
  promotion: "primary",
  safe: "muted-foreground",
  demotion: "destructive",
};
const RANK_WIDTH = 32;
const MAX_RANK_SCALE = 1.3;

type RowProps = {
  entry: RankingEntry;
  isCurrentUser: boolean;
  onPress: (entry: RankingEntry) => void;
};

export function RankingRow({ entry, isCurrentUser, onPress }: RowProps): ReactNode {
  const { translate, language } = useTranslation();
  const isSingleColumn = useIsSingleColumn();
  const rankWidth = RANK_WIDTH * Math.min(useTextScale(), MAX_RANK_SCALE);
  const { rank, rank_zone = "safe", weekly_points: count } = entry;
  const otherName = entry.is_blocked
    ? translate("league.blockedUser")
    : isolateText(entry.display_name);
  const name = isCurrentUser ? translate("league.you") : otherName;
  const accessibilityLabel = [
    translate("league.rank", { rank }),
    name,
    translate("common.points", { count }),
    ...(rank_zone === "safe" ? [] : [translate(`league.zones.${rank_zone}`)]),
  ].join(", ");
  const className = `mx-3 flex-row items-center rounded-option border py-1.5 ${isSingleColumn ? "gap-2 px-1" : "gap-2.5 pe-3 ps-1.5"} ${isCurrentUser ? "border-primary bg-primary-tint" : "border-background"}`;

  const content = (
    <>
      <Text
        weight="bold"
        color={ZONE_COLORS[rank_zone]}
        maxScale={MAX_RANK_SCALE}
        isCentered
        style={{ minWidth: rankWidth }}
      >
        {formatNumber(rank, language)}
      </Text>
      <Avatar
        userId={entry.user_id}
        displayName={entry.display_name}
        size={isSingleColumn ? 34 : 42}
      />
      <View className={`flex-1 ${isSingleColumn ? "" : "flex-row items-center gap-2"}`}>
        <Text weight="medium" className={isSingleColumn ? "" : "flex-1"}>
          {name}
        </Text>
        <Text color="muted-foreground" variant={isSingleColumn ? "caption" : "body"}>
          {translate("common.pointsShort", { count })}
        </Text>
      </View>
    </>
  );
  return isCurrentUser || entry.is_blocked ? (
    <View accessible accessibilityLabel={accessibilityLabel} className={className}>
      {content}
    </View>
  ) : (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      onPress={() => onPress(entry)}
      className={className}
    >
      {content}
    </Touchable>
  );
}

/** The line under the promotion zone, or over the demotion zone. */
export function ZoneDivider({ zone }: { zone: "promotion" | "demotion" }): ReactNode {
  const { translate } = useTranslation();
  const color = ZONE_COLORS[zone];
  const lineClassName = `h-0.5 min-w-3 flex-1 opacity-40 ${zone === "promotion" ? "bg-primary" : "bg-destructive"}`;
  return (
    <View className="flex-row items-center gap-2 px-5 py-2">
      <View className={lineClassName} />
      <Icon
        name={zone === "promotion" ? "arrow-up" : "arrow-down"}
        size={18}
        color={color}
      />
      <Text variant="caption" weight="medium" color={color} isCentered className="shrink">
        {translate(`league.zones.${zone}`)}
      </Text>
      <View className={lineClassName} />
    </View>
  );
}
