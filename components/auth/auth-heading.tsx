import type { ReactNode } from "react";
import { View } from "react-native";

import { ScreenTitle } from "@/components/ui/screen-header";
import { Text } from "@/components/ui/text";

export function AuthHeading({
  title,
  message,
}: {
  title: string;
  message: string;
}): ReactNode {
  return (
    <View className="gap-1 pb-1">
      <ScreenTitle title={title} />
      <Text color="muted-foreground">{message}</Text>
    </View>
  );
}
