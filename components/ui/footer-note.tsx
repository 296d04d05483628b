import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon, type IconName } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useIsShortScreen } from "@/hooks/use-is-short-screen";

/** A footer never scrolls, so its text grows less than the content's. */
export const MAX_FOOTER_TEXT_SCALE = 1.25;

/** A line of status inside a `ScreenFooter`, where a `Notice` would take too much room. */
export function FooterNote({
  icon,
  message,
}: {
  icon: IconName;
  message: string;
}): ReactNode {
  return (
    <View className="flex-row items-center justify-center gap-2">
      <Icon name={icon} color="muted-foreground" />
      <Text
        variant={useIsShortScreen() ? "caption" : "body"}
        color="muted-foreground"
        maxScale={MAX_FOOTER_TEXT_SCALE}
        className="shrink"
      >
        {message}
      </Text>
    </View>
  );
}
