import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { PasswordForm } from "@/components/auth/password-form";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader, ScreenTitle } from "@/components/ui/screen-header";
import { useTranslation } from "@/hooks/use-translation";

export default function PasswordScreen(): ReactNode {
  const { translate } = useTranslation();
  const { email = "" } = useLocalSearchParams<{ email?: string }>();
  return (
    <Screen header={<ScreenHeader />}>
      <ScreenTitle title={translate("auth.usePassword")} />
      <PasswordForm initialEmail={email} />
    </Screen>
  );
}
