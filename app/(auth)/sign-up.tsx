import { useRouter } from "expo-router";
import { useState, type ReactNode } from "react";
import { View } from "react-native";

import { EmailForm } from "@/components/auth/email-form";
import { LegalNotice } from "@/components/auth/legal-notice";
import { ProviderButton } from "@/components/auth/provider-button";
import { Companion } from "@/components/companion/companion";
import { Button } from "@/components/ui/button";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader, ScreenTitle } from "@/components/ui/screen-header";
import { SpeechBubble } from "@/components/ui/speech-bubble";
import { Text } from "@/components/ui/text";
import { useServices } from "@/hooks/use-services";
import { useTranslation } from "@/hooks/use-translation";

export default function SignUpScreen(): ReactNode {
  const { translate } = useTranslation();
  const { identityProvider } = useServices();
  const router = useRouter();
  const [email, setEmail] = useState("");
  return (
    <Screen header={<ScreenHeader />}>
      <ScreenTitle title={translate("auth.title")} />
      <SpeechBubble
        speaker={<Companion mood="wave" size={84} />}
        message={translate("auth.introduction")}
      />
      <EmailForm email={email} purpose="sign_in" onEmailChange={setEmail} />
      <View className="flex-row items-center gap-3">
        <View className="h-px flex-1 bg-border" />
        <Text color="muted-foreground">{translate("auth.or")}</Text>
        <View className="h-px flex-1 bg-border" />
      </View>
      {identityProvider && <ProviderButton provider={identityProvider} />}
      <Button
        label={translate("auth.usePassword")}
        variant="secondary"
        icon="key-outline"
        onPress={() => router.navigate({ pathname: "/password", params: { email } })}
      />
      <LegalNotice />
    </Screen>
  );
}
