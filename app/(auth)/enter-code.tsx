import { Redirect, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { CodeForm } from "@/components/auth/code-form";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { useAppSelector } from "@/hooks/redux";
import { useGoBack } from "@/hooks/use-go-back";

export default function EnterCodeScreen(): ReactNode {
  const { email } = useLocalSearchParams<{ email?: string }>();
  const purpose = useAppSelector((state) => state.account.codePurpose);
  const goBack = useGoBack();
  if (!email) {
    return <Redirect href="/sign-up" />;
  }
  return (
    <Screen header={<ScreenHeader />}>
      <CodeForm
        email={email}
        purpose={purpose}
        shouldRequestOnMount={false}
        onChangeEmail={goBack}
      />
    </Screen>
  );
}
