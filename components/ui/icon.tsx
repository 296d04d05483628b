import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactNode } from "react";
import { View } from "react-native";

import { useDirection } from "@/components/ui/content-direction";
import type { ColorName } from "@/constants/theme";
import { useTheme } from "@/hooks/use-theme";

export type IconName = keyof typeof Ionicons.glyphMap;

const DIRECTIONAL_ICON_PATTERN = /^(chevron|arrow)-(back|forward)|^(send|log-out)/;

type Props = {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** A value outside the theme, such as a topic's colour. Overrides `color`. */
  customColor?: string;
};

/** A decorative icon. Icons that point along the line mirror in right-to-left layouts. */
export function Icon({
  name,
  size = 22,
  color = "foreground",
  customColor,
}: Props): ReactNode {
  const { colors } = useTheme();
  const isMirrored = useDirection() === "rtl" && DIRECTIONAL_ICON_PATTERN.test(name);
  return (
    <View aria-hidden style={isMirrored ? { transform: [{ scaleX: -1 }] } : undefined}>
      <Ionicons name={name} size={size} color={customColor ?? colors[color]} />
    </View>
  );
}
