import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon, type IconName } from "@/components/ui/icon";

type Props = { icon: IconName; isDestructive?: boolean };

export function IconTile({ icon, isDestructive = false }: Props): ReactNode {
  return (
    <View
      className={`h-10 w-10 items-center justify-center rounded-xl ${isDestructive ? "bg-destructive-tint" : "bg-primary-tint"}`}
    >
      <Icon name={icon} color={isDestructive ? "destructive" : "primary"} />
    </View>
  );
}
