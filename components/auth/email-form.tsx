import { useRouter } from "expo-router";
import type { ReactNode } from "react";

import { AuthErrorNotice } from "@/components/auth/auth-error-notice";
import { EmailField } from "@/components/auth/email-field";
import { Button } from "@/components/ui/button";
import { useAppDispatch } from "@/hooks/redux";
import { useAsyncAction } from "@/hooks/use-async-action";
import { useFormErrors } from "@/hooks/use-form-errors";
import { useTranslation } from "@/hooks/use-translation";
import { normalizeEmail } from "@/lib/account-inputs";
import { getErrorCode } from "@/lib/api-error";
import { requestCode } from "@/store/account-thunks";
import type { CodePurpose } from "@/store/slices/account";

type Props = {
  email: string;
  purpose: CodePurpose;
  onEmailChange: (email: string) => void;
};

/** Mails a code to the typed address, then opens the screen for entering it. */
export function EmailForm({ email, purpose, onEmailChange }: Props): ReactNode {
  const { translate } = useTranslation();
  const dispatch = useAppDispatch();
  const router = useRouter();

  function openCodeScreen(): void {
    router.navigate({
      pathname: "/enter-code",
      params: { email: normalizeEmail(email) },
    });
  }

  const request = useAsyncAction(async () => {
    await dispatch(requestCode(email, purpose));
    openCodeScreen();
  });
  const { fieldMessages, formError } = useFormErrors(request.error, {
    email: ["invalid_email"],
  });

  return (
    <>
      <EmailField
        value={email}
        errorMessage={fieldMessages.email}
        enterKeyHint="send"
        onChangeText={(text) => {
          onEmailChange(text);
          request.clearError();
        }}
        onSubmitEditing={() => request.runAction()}
      />
      <AuthErrorNotice error={formError} />
      {getErrorCode(formError) === "rate_limited" ? (
        <Button label={translate("auth.haveCode")} onPress={openCodeScreen} />
      ) : (
        <Button
          label={translate("auth.sendCode")}
          isLoading={request.isRunning}
          onPress={request.runAction}
        />
      )}
    </>
  );
}
