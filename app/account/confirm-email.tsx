import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { CodeForm } from "@/components/auth/code-form";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { useCurrentUser } from "@/hooks/use-current-user";
import { useGoBack } from "@/hooks/use-go-back";

export default function ConfirmEmailScreen(): ReactNode {
  const { purpose } = useLocalSearchParams<{ purpose?: string }>();
  const { email } = useCurrentUser();
  const goBack = useGoBack();
  return (
    <Screen header={<ScreenHeader />}>
      <CodeForm
        email={email}
        purpose={purpose === "new_password" ? purpose : "sign_in"}
        shouldRequestOnMount
        onVerified={goBack}
      />
    </Screen>
  );
}
