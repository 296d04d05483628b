import { useState, type ReactNode } from "react";

import { AuthErrorNotice } from "@/components/auth/auth-error-notice";
import { PasswordField } from "@/components/auth/password-field";
import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { Sheet } from "@/components/ui/sheet";
import { useAppDispatch, useAppSelector } from "@/hooks/redux";
import { useAsyncAction } from "@/hooks/use-async-action";
import { useFormErrors } from "@/hooks/use-form-errors";
import { useTranslation } from "@/hooks/use-translation";
import { setPassword } from "@/store/account-thunks";
import { passwordPromptClosed } from "@/store/slices/account";

type FormProps = { wereCredentialsRemoved: boolean; onClose: () => void };

function NewPasswordForm({ wereCredentialsRemoved, onClose }: FormProps): ReactNode {
  const { translate } = useTranslation();
  const dispatch = useAppDispatch();
  const [newPassword, setNewPassword] = useState("");
  const [isSaved, setIsSaved] = useState(false);
  const saving = useAsyncAction(async () => {
    await dispatch(setPassword(newPassword));
    setIsSaved(true);
  });
  const { fieldMessages, formError } = useFormErrors(saving.error, {
    password: ["invalid_password"],
  });

  if (isSaved) {
    return (
      <>
        <Notice kind="success" message={translate("auth.passwordSaved")} />
        <Button label={translate("common.done")} onPress={onClose} />
      </>
    );
  }
  return (
    <>
      {wereCredentialsRemoved && (
        <Notice icon="shield-checkmark" message={translate("auth.credentialsRemoved")} />
      )}
      <PasswordField
        isNew
        value={newPassword}
        errorMessage={fieldMessages.password}
        onChangeText={(text) => {
          setNewPassword(text);
          saving.clearError();
        }}
        onSubmitEditing={() => saving.runAction()}
      />
      <AuthErrorNotice error={formError} />
      <Button
        label={translate("auth.savePassword")}
        isLoading={saving.isRunning}
        onPress={saving.runAction}
      />
      <Button label={translate("auth.notNow")} variant="link" onPress={onClose} />
    </>
  );
}

/** Offers a new password over whichever screen follows the proof of an address. */
export function PasswordPrompt(): ReactNode {
  const { translate } = useTranslation();
  const dispatch = useAppDispatch();
  const reason = useAppSelector((state) => state.account.passwordPromptReason);
  const closePrompt = () => void dispatch(passwordPromptClosed());
  return (
    reason && (
      <Sheet title={translate("auth.newPasswordTitle")} onClose={closePrompt}>
        <NewPasswordForm
          wereCredentialsRemoved={reason === "credentials_removed"}
          onClose={closePrompt}
        />
      </Sheet>
    )
  );
}
