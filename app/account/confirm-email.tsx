import { useLocalSearchParams } from "expo-router";
import { useState, type ReactNode } from "react";

import { CodeForm } from "@/components/auth/code-form";
import { EmailSheet } from "@/components/settings/email-sheet";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { useCurrentUser } from "@/hooks/use-current-user";
import { useGoBack } from "@/hooks/use-go-back";

export default function ConfirmEmailScreen(): ReactNode {
  const { purpose } = useLocalSearchParams<{ purpose?: string }>();
  const { email, is_email_verified } = useCurrentUser();
  const goBack = useGoBack();
  const [isEditingEmail, setIsEditingEmail] = useState(false);
  const [changeCount, setChangeCount] = useState(0);

  function finishChange(): void {
    setChangeCount(changeCount + 1);
    setIsEditingEmail(false);
  }

  return (
    <Screen header={<ScreenHeader />}>
      <CodeForm
        // A change sends its own mail and invalidates the typed code, so the form is reset.
        key={changeCount}
        email={email}
        purpose={purpose === "new_password" ? purpose : "sign_in"}
        shouldRequestOnMount={changeCount === 0}
        onVerified={goBack}
        onChangeEmail={is_email_verified ? undefined : () => setIsEditingEmail(true)}
      />
      {isEditingEmail && (
        <EmailSheet
          currentEmail={email}
          onChanged={finishChange}
          onClose={() => setIsEditingEmail(false)}
        />
      )}
    </Screen>
  );
}
