import { useState, type ReactNode } from "react";
import { View } from "react-native";

import { AuthErrorNotice } from "@/components/auth/auth-error-notice";
import { AuthHeading } from "@/components/auth/auth-heading";
import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { Text } from "@/components/ui/text";
import { TextField } from "@/components/ui/text-field";
import { FONT_FAMILIES, TEXT_VARIANTS } from "@/constants/typography";
import { useAppDispatch } from "@/hooks/redux";
import { useAsyncAction } from "@/hooks/use-async-action";
import { useFormErrors } from "@/hooks/use-form-errors";
import { useMountEffect } from "@/hooks/use-mount-effect";
import { useTranslation } from "@/hooks/use-translation";
import { CODE_LENGTH, extractCode, formatEmail } from "@/lib/account-inputs";
import { requestCode, verifyCode } from "@/store/account-thunks";
import type { CodePurpose } from "@/store/slices/account";

const CODE_PLACEHOLDER = "_".repeat(CODE_LENGTH);
const CODE_STYLE = {
  fontFamily: FONT_FAMILIES.bold,
  fontSize: TEXT_VARIANTS.display.fontSize,
  letterSpacing: 8,
  textAlign: "center",
  writingDirection: "ltr",
} as const;

type Props = {
  email: string;
  purpose: CodePurpose;
  /** False if the previous screen has already requested the mail. */
  shouldRequestOnMount: boolean;
  onVerified?: () => void;
  onChangeEmail?: () => void;
};

export function CodeForm({
  email,
  purpose,
  shouldRequestOnMount,
  onVerified,
  onChangeEmail,
}: Props): ReactNode {
  const { translate } = useTranslation();
  const dispatch = useAppDispatch();
  const [code, setCode] = useState("");
  const [wasResent, setWasResent] = useState(false);

  const verification = useAsyncAction(async (completeCode: string) => {
    setWasResent(false);
    await dispatch(verifyCode(email, completeCode));
    onVerified?.();
  });
  const request = useAsyncAction(async (isResend: boolean) => {
    setWasResent(false);
    await dispatch(requestCode(email, purpose));
    if (isResend) {
      setCode("");
      verification.clearError();
      setWasResent(true);
    }
  });
  const { fieldMessages, formError } = useFormErrors(verification.error, {
    code: ["wrong_code", "code_expired", "too_many_wrong_codes"],
  });

  useMountEffect(() => shouldRequestOnMount && request.runAction(false));

  function changeCode(text: string): void {
    const newCode = extractCode(text);
    if (newCode !== code) {
      setCode(newCode);
      verification.clearError();
      if (newCode.length === CODE_LENGTH) {
        void verification.runAction(newCode);
      }
    }
  }

  return (
    <>
      <AuthHeading
        title={translate("auth.codeTitle")}
        message={translate("auth.codeMessage")}
      />
      <View className="-mt-2 rounded-option bg-primary-tint px-4">
        <Text weight="medium" isCentered className={onChangeEmail ? "pt-3.5" : "py-3.5"}>
          {formatEmail(email)}
        </Text>
        {onChangeEmail && (
          <Button
            label={translate("auth.changeEmail")}
            variant="link"
            onPress={onChangeEmail}
          />
        )}
      </View>
      <TextField
        label={translate("auth.code")}
        hint={translate("auth.codeHint")}
        value={code}
        errorMessage={fieldMessages.code}
        placeholder={CODE_PLACEHOLDER}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        style={CODE_STYLE}
        onChangeText={changeCode}
      />
      <AuthErrorNotice error={formError} />
      <Button
        label={translate("common.continue")}
        isDisabled={code.length < CODE_LENGTH}
        isLoading={verification.isRunning}
        onPress={() => verification.runAction(code)}
      />
      {wasResent && <Notice kind="success" message={translate("auth.codeResent")} />}
      <AuthErrorNotice error={request.error} />
      <Text color="muted-foreground" isCentered className="pt-2">
        {translate("auth.codeHelp")}
      </Text>
      <Button
        label={translate("auth.resendCode")}
        variant="link"
        isLoading={request.isRunning}
        onPress={() => request.runAction(true)}
      />
    </>
  );
}
