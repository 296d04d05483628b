import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { LanguageButton } from "@/components/preferences/language-button";
import { TextSizeButton } from "@/components/preferences/text-size-button";
import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { Screen, ScreenFooter } from "@/components/ui/screen";
import { WelcomeHero } from "@/components/welcome/welcome-hero";
import { useAppSelector } from "@/hooks/redux";
import { useIsSingleColumn } from "@/hooks/use-text-scale";
import { useTranslation } from "@/hooks/use-translation";
import { selectInvitationCode } from "@/store/slices/invitation";

export default function WelcomeScreen(): ReactNode {
  const { translate } = useTranslation();
  const router = useRouter();
  const isSingleColumn = useIsSingleColumn();
  const hasSessionExpired = useAppSelector((state) => state.session.hasExpired);
  const wasAccountDeleted = useAppSelector((state) => state.account.wasDeleted);
  const isInvited = useAppSelector(selectInvitationCode) !== null;
  const isSignInPrimary = hasSessionExpired || isInvited;
  return (
    <Screen
      footer={
        <ScreenFooter>
          <Button
            label={translate("welcome.tryLesson")}
            variant={isSignInPrimary ? "secondary" : "primary"}
            onPress={() => router.navigate("/sample")}
          />
          <Button
            label={translate("welcome.signUpOrSignIn")}
            variant={isSignInPrimary ? "primary" : "secondary"}
            onPress={() => router.navigate("/sign-up")}
          />
        </ScreenFooter>
      }
    >
      <View className="flex-row flex-wrap justify-center gap-2">
        <LanguageButton />
        <TextSizeButton isLabelled={!isSingleColumn} />
      </View>
      {hasSessionExpired && <Notice message={translate("welcome.sessionExpired")} />}
      {isInvited && !hasSessionExpired && (
        <Notice icon="people" message={translate("welcome.invited")} />
      )}
      {wasAccountDeleted && (
        <Notice kind="success" message={translate("settings.deletion.done")} />
      )}
      <WelcomeHero />
    </Screen>
  );
}
