import type { ReactNode } from "react";
import { View } from "react-native";

import { Notice } from "@/components/ui/notice";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useTranslation } from "@/hooks/use-translation";
import { useWebPageOpener } from "@/hooks/use-web-page-opener";

export function LegalNotice(): ReactNode {
  const { translate } = useTranslation();
  const { openWebPage, failureMessage } = useWebPageOpener();
  return (
    <View className="grow justify-end pt-2">
      <Text variant="caption" color="muted-foreground" isCentered>
        {translate("auth.agreement")}
      </Text>
      <View className="flex-row flex-wrap justify-center gap-x-5">
        {(["terms", "privacy"] as const).map((page) => (
          <Touchable
            key={page}
            role="link"
            accessibilityLabel={translate(`auth.${page}`)}
            onPress={() => openWebPage(page)}
            className="shrink justify-center"
          >
            <Text variant="caption" weight="medium" color="primary" className="underline">
              {translate(`auth.${page}`)}
            </Text>
          </Touchable>
        ))}
      </View>
      {failureMessage ? <Notice kind="error" message={failureMessage} /> : null}
    </View>
  );
}
