import type { ReactNode } from "react";
import { View } from "react-native";

import { LegalLinks } from "@/components/ui/legal-links";
import { Text } from "@/components/ui/text";
import { useTranslation } from "@/hooks/use-translation";

export function LegalNotice(): ReactNode {
  const { translate } = useTranslation();
  return (
    <View className="grow justify-end gap-3.5 pt-2">
      <Text variant="caption" color="muted-foreground" isCentered>
        {translate("auth.agreement")}
      </Text>
      <LegalLinks />
    </View>
  );
}
