import { useRouter } from "expo-router";
import { useRef, useState, type ReactNode } from "react";
import { View, type TextInput } from "react-native";

import { AuthErrorNotice } from "@/components/auth/auth-error-notice";
import { EmailField } from "@/components/auth/email-field";
import { LegalNotice } from "@/components/auth/legal-notice";
import { PasswordField } from "@/components/auth/password-field";
import { Button } from "@/components/ui/button";
import { RadioOption } from "@/components/ui/radio-option";
import { useAppDispatch, useAppSelector } from "@/hooks/redux";
import { useAsyncAction } from "@/hooks/use-async-action";
import { useFormErrors } from "@/hooks/use-form-errors";
import { useTranslation } from "@/hooks/use-translation";
import { getErrorCode } from "@/lib/api-error";
import { signInWithPassword, signUpWithPassword } from "@/store/account-thunks";

export function PasswordForm({ initialEmail }: { initialEmail: string }): ReactNode {
  const { translate } = useTranslation();
  const dispatch = useAppDispatch();
  const router = useRouter();
  const passwordRef = useRef<TextInput>(null);
  const hasSessionExpired = useAppSelector((state) => state.session.hasExpired);
  const [isNewUser, setIsNewUser] = useState(!hasSessionExpired);
  const [email, setEmail] = useState(initialEmail);
  const [password, setPassword] = useState("");

  const submission = useAsyncAction(async () => {
    const authenticate = isNewUser ? signUpWithPassword : signInWithPassword;
    await dispatch(authenticate(email, password)).catch((error: unknown) => {
      if (getErrorCode(error) === "email_taken") {
        setIsNewUser(false);
      }
      throw error;
    });
  });
  const { fieldMessages, formError } = useFormErrors(submission.error, {
    email: ["invalid_email"],
    password: ["invalid_password"],
  });

  function clearErrorAnd<Value>(
    setValue: (value: Value) => void,
  ): (value: Value) => void {
    return (value) => {
      submission.clearError();
      setValue(value);
    };
  }
  const selectMode = clearErrorAnd(setIsNewUser);

  return (
    <>
      <View role="radiogroup" className="gap-2.5">
        <RadioOption
          label={translate("auth.newUser")}
          isSelected={isNewUser}
          onSelect={() => selectMode(true)}
        />
        <RadioOption
          label={translate("auth.existingUser")}
          isSelected={!isNewUser}
          onSelect={() => selectMode(false)}
        />
      </View>
      <EmailField
        value={email}
        errorMessage={fieldMessages.email}
        enterKeyHint="next"
        submitBehavior="submit"
        onChangeText={clearErrorAnd(setEmail)}
        onSubmitEditing={() => passwordRef.current?.focus()}
      />
      <PasswordField
        ref={passwordRef}
        isNew={isNewUser}
        value={password}
        errorMessage={fieldMessages.password}
        onChangeText={clearErrorAnd(setPassword)}
        onSubmitEditing={() => submission.runAction()}
      />
      <AuthErrorNotice error={formError} />
      <Button
        label={translate(isNewUser ? "auth.createAccount" : "auth.signIn")}
        isLoading={submission.isRunning}
        onPress={submission.runAction}
      />
      {isNewUser ? (
        <LegalNotice />
      ) : (
        <Button
          label={translate("auth.forgotPassword")}
          variant="link"
          onPress={() =>
            router.navigate({ pathname: "/forgot-password", params: { email } })
          }
        />
      )}
    </>
  );
}
