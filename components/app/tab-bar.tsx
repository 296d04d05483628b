import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";
import { Platform, useWindowDimensions, View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useFriendActivityCount } from "@/hooks/use-friend-activity-count";
import { useTranslation } from "@/hooks/use-translation";

const TABS = [
  { routeName: "index", labelKey: "common.tabs.home", icon: "home" },
  { routeName: "progress", labelKey: "common.tabs.progress", icon: "stats-chart" },
  { routeName: "league", labelKey: "common.tabs.league", icon: "trophy" },
  { routeName: "friends", labelKey: "common.tabs.friends", icon: "people" },
  { routeName: "settings", labelKey: "common.tabs.settings", icon: "settings" },
] as const;

/** The longest five labels fill this width at a text scale of 1. */
const LABELS_WIDTH = 320;

// iOS has no trait for "tab", so VoiceOver would read the tabs as plain text.
const TAB_ROLE = Platform.OS === "ios" ? "button" : "tab";

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { translate } = useTranslation();
  const friendActivityCount = useFriendActivityCount();
  const maxLabelScale = useWindowDimensions().width / LABELS_WIDTH;
  return (
    <View
      role="tablist"
      className="flex-row border-t border-border bg-background px-1 pt-1.5"
      style={{ paddingBottom: Math.max(insets.bottom, 6) }}
    >
      {TABS.map(({ routeName, labelKey, icon }) => {
        const isSelected = state.routes[state.index]?.name === routeName;
        const color = isSelected ? "primary" : "muted-foreground";
        const hasBadge = routeName === "friends" && friendActivityCount > 0;
        return (
          <Touchable
            key={routeName}
            role={TAB_ROLE}
            aria-selected={isSelected}
            accessibilityLabel={
              hasBadge
                ? translate("friends.tabWithNews", { total: friendActivityCount })
                : translate(labelKey)
            }
            onPress={() => navigation.navigate(routeName)}
            className="grow items-center gap-0.5"
          >
            <View
              className={`h-8 w-[52px] items-center justify-center rounded-full ${isSelected ? "bg-primary-tint" : "bg-transparent"}`}
            >
              <Icon name={isSelected ? icon : `${icon}-outline`} color={color} />
              {hasBadge && (
                <View className="absolute end-2 top-0 h-3.5 w-3.5 rounded-full border-2 border-background bg-destructive" />
              )}
            </View>
            <Text
              variant="tab"
              color={color}
              weight={isSelected ? "medium" : "regular"}
              maxScale={maxLabelScale}
            >
              {translate(labelKey)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
