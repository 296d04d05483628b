import { useLocalSearchParams } from "expo-router";
import { useState, type ReactNode } from "react";

import { AuthHeading } from "@/components/auth/auth-heading";
import { EmailForm } from "@/components/auth/email-form";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { useTranslation } from "@/hooks/use-translation";

export default function ForgotPasswordScreen(): ReactNode {
  const { translate } = useTranslation();
  const parameters = useLocalSearchParams<{ email?: string }>();
  const [email, setEmail] = useState(parameters.email ?? "");
  return (
    <Screen header={<ScreenHeader />}>
      <AuthHeading
        title={translate("auth.forgotPassword")}
        message={translate("auth.forgotPasswordMessage")}
      />
      <EmailForm email={email} purpose="new_password" onEmailChange={setEmail} />
    </Screen>
  );
}
