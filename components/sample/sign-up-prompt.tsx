import type { ReactNode } from "react";
import { View } from "react-native";

import { Card } from "@/components/ui/card";
import { IconTile } from "@/components/ui/icon-tile";
import { Text } from "@/components/ui/text";
import { useTranslation } from "@/hooks/use-translation";

const BENEFITS = [
  { name: "topics", icon: "compass" },
  { name: "streak", icon: "flame" },
  { name: "free", icon: "heart" },
] as const;

export function SignUpPrompt(): ReactNode {
  const { translate } = useTranslation();
  return (
    <Card className="mt-2 gap-3">
      <Text variant="heading" role="heading">
        {translate("quiz.signUpPrompt.title")}
      </Text>
      {BENEFITS.map(({ name, icon }) => (
        <View key={name} className="flex-row items-center gap-3">
          <IconTile icon={icon} />
          <Text className="flex-1">{translate(`quiz.signUpPrompt.${name}`)}</Text>
        </View>
      ))}
    </Card>
  );
}
