import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";

import { Companion } from "@/components/companion/companion";
import { Text } from "@/components/ui/text";
import { useTextScale } from "@/hooks/use-text-scale";
import { useTranslation } from "@/hooks/use-translation";

const MAX_HALO_SIZE = 270;

export function WelcomeHero(): ReactNode {
  const { translate } = useTranslation();
  const { height } = useWindowDimensions();
  // The picture gives way to the words on a short screen or at a large text size.
  const haloSize = Math.min(MAX_HALO_SIZE, (height - 340) * 0.55) / useTextScale();
  return (
    <View className="grow items-center justify-center gap-2">
      <View
        className="mb-3 items-center justify-center rounded-full bg-primary-tint"
        style={{ width: haloSize, height: haloSize }}
      >
        <Companion mood="wave" size={haloSize * 0.8} />
      </View>
      <Text variant="display" color="primary" role="heading" isCentered>
        {translate("common.appName")}
      </Text>
      <Text variant="heading" isCentered>
        {translate("welcome.tagline")}
      </Text>
      <Text color="muted-foreground" isCentered>
        {translate("welcome.description")}
      </Text>
    </View>
  );
}
