import type { ReactNode } from "react";
import { View } from "react-native";

import { Notice } from "@/components/ui/notice";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useTranslation } from "@/hooks/use-translation";
import { useWebPageOpener } from "@/hooks/use-web-page-opener";

export function LegalLinks(): ReactNode {
  const { translate } = useTranslation();
  const { openWebPage, failureMessage } = useWebPageOpener();
  return (
    <>
      <View className="-mt-2.5 flex-row flex-wrap justify-center">
        {(["terms", "privacy"] as const).map((page) => (
          <Touchable
            key={page}
            role="link"
            accessibilityLabel={translate(`common.${page}`)}
            onPress={() => openWebPage(page)}
            className="justify-center px-3"
          >
            <Text variant="caption" color="muted-foreground" className="underline">
              {translate(`common.${page}`)}
            </Text>
          </Touchable>
        ))}
      </View>
      {failureMessage ? <Notice kind="error" message={failureMessage} /> : null}
    </>
  );
}
