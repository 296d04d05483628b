import type { ReactNode } from "react";
import { View } from "react-native";

import { CARD_CLASS_NAME } from "@/components/ui/card";
import { Icon, type IconName } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import type { ColorName } from "@/constants/theme";
import { useIsSingleColumn } from "@/hooks/use-text-scale";

/** Lays out two tiles side by side, or stacked when the text is large. */
export function StatTileRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <View className={useIsSingleColumn() ? "gap-3" : "flex-row gap-3"}>{children}</View>
  );
}

type Props = {
  icon: IconName;
  iconColor: ColorName;
  value: string;
  label: string;
  onPress?: () => void;
};

export function StatTile({ icon, iconColor, value, label, onPress }: Props): ReactNode {
  const widthClassName = useIsSingleColumn() ? "" : "flex-1";
  const className = `${CARD_CLASS_NAME} flex-row items-center gap-2.5 px-3.5 py-3 ${widthClassName}`;
  const accessibilityLabel = `${label}: ${value}`;
  const content = (
    <>
      <Icon name={icon} size={26} color={iconColor} />
      <View className="flex-1">
        <Text variant="button" weight="bold">
          {value}
        </Text>
        <Text variant="caption" color="muted-foreground">
          {label}
        </Text>
      </View>
    </>
  );
  return onPress ? (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      onPress={() => onPress()}
      className={className}
    >
      {content}
    </Touchable>
  ) : (
    <View accessible accessibilityLabel={accessibilityLabel} className={className}>
      {content}
    </View>
  );
}
