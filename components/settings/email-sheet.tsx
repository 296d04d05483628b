import { useState, type ReactNode } from "react";

import { AuthErrorNotice } from "@/components/auth/auth-error-notice";
import { EmailField } from "@/components/auth/email-field";
import { Button } from "@/components/ui/button";
import { Sheet } from "@/components/ui/sheet";
import { useAppDispatch } from "@/hooks/redux";
import { useAsyncAction } from "@/hooks/use-async-action";
import { useFormErrors } from "@/hooks/use-form-errors";
import { useTranslation } from "@/hooks/use-translation";
import { changeEmail } from "@/store/account-thunks";

type Props = {
  currentEmail: string;
  onChanged: () => void;
  onClose: () => void;
};

/** Corrects an address that is not verified yet. */
export function EmailSheet({ currentEmail, onChanged, onClose }: Props): ReactNode {
  const { translate } = useTranslation();
  const dispatch = useAppDispatch();
  const [email, setEmail] = useState(currentEmail);
  const change = useAsyncAction(async () => {
    await dispatch(changeEmail(email));
    onChanged();
  });
  const { fieldMessages, formError } = useFormErrors(change.error, {
    email: ["invalid_email", "email_taken"],
  });

  return (
    <Sheet title={translate("auth.changeEmail")} onClose={onClose}>
      <EmailField
        value={email}
        errorMessage={fieldMessages.email}
        enterKeyHint="send"
        onChangeText={(text) => {
          setEmail(text);
          change.clearError();
        }}
        onSubmitEditing={() => change.runAction()}
      />
      <AuthErrorNotice error={formError} />
      <Button
        label={translate("auth.sendCode")}
        isLoading={change.isRunning}
        onPress={change.runAction}
      />
    </Sheet>
  );
}
