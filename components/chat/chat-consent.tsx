import { useState, type ReactNode } from "react";
import { View } from "react-native";

import { Companion } from "@/components/companion/companion";
import { Button } from "@/components/ui/button";
import { IconButton } from "@/components/ui/icon-button";
import { IconTile } from "@/components/ui/icon-tile";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { useAppDispatch } from "@/hooks/redux";
import { useGoBack } from "@/hooks/use-go-back";
import { useTranslation } from "@/hooks/use-translation";
import { consentChanged } from "@/store/slices/chat";

const DISCLOSURES = [
  { key: "ai", icon: "sparkles" },
  { key: "privacy", icon: "lock-closed" },
  { key: "advice", icon: "medkit" },
] as const;

function Disclosures(): ReactNode {
  const { translate } = useTranslation();
  return (
    <View className="gap-4 py-2">
      {DISCLOSURES.map(({ key, icon }) => (
        <View key={key} className="flex-row items-start gap-3">
          <IconTile icon={icon} />
          <Text className="flex-1">{translate(`chat.disclosures.${key}`)}</Text>
        </View>
      ))}
    </View>
  );
}

/** Replaces the chat until the user agrees to send questions to an AI. */
export function ChatConsent(): ReactNode {
  const { translate } = useTranslation();
  const dispatch = useAppDispatch();
  const goBack = useGoBack();
  return (
    <Screen header={<ScreenHeader title={translate("chat.title")} />}>
      <View className="items-center gap-2">
        <Companion mood="wave" size={120} />
        <Text variant="heading" role="heading" isCentered>
          {translate("chat.consentTitle")}
        </Text>
      </View>
      <Disclosures />
      {/* Not in a footer, so that large text is scrolled through before it is agreed to. */}
      <View className="mt-auto gap-2">
        <Button
          label={translate("chat.agree")}
          onPress={() => dispatch(consentChanged(true))}
        />
        <Button label={translate("chat.notNow")} variant="link" onPress={goBack} />
      </View>
    </Screen>
  );
}

/** Shows the disclosures again, and lets the user withdraw consent. */
export function ChatInfoButton(): ReactNode {
  const { translate } = useTranslation();
  const dispatch = useAppDispatch();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="information-circle-outline"
        accessibilityLabel={translate("chat.about")}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={translate("chat.about")} onClose={() => setIsOpen(false)}>
          <Disclosures />
          <Button
            label={translate("chat.withdrawConsent")}
            variant="secondary"
            onPress={() => dispatch(consentChanged(false))}
          />
        </Sheet>
      )}
    </>
  );
}
