import { useRouter } from "expo-router";
import { useState, type ReactNode } from "react";

import { Companion } from "@/components/companion/companion";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { useAppDispatch, useAppSelector } from "@/hooks/redux";
import { useAsyncAction } from "@/hooks/use-async-action";
import { useHomePath } from "@/hooks/use-home-path";
import { useMountEffect } from "@/hooks/use-mount-effect";
import { useTranslation } from "@/hooks/use-translation";
import { getErrorCode } from "@/lib/api-error";
import { formatEmail } from "@/lib/account-inputs";
import { verifyLink } from "@/store/account-thunks";
import { selectUser } from "@/store/slices/session";

const COMPANION_SIZE = 160;

/** Consumes a mailed link's `token`, and says which account it signed in to or why not. */
export function LinkResult({ token }: { token: string }): ReactNode {
  const { translate, translateError } = useTranslation();
  const dispatch = useAppDispatch();
  const router = useRouter();
  const homePath = useHomePath();
  const user = useAppSelector(selectUser);
  const [isVerified, setIsVerified] = useState(false);
  const { runAction, error } = useAsyncAction(async () => {
    await dispatch(verifyLink(token));
    setIsVerified(true);
  });

  useMountEffect(runAction);

  const leaveScreen = () => router.dismissTo(homePath);

  if (isVerified && user) {
    return (
      <EmptyState
        illustration={<Companion mood="cheer" size={COMPANION_SIZE} />}
        title={translate("auth.linkVerifiedTitle")}
        message={translate("auth.signedInAs", { email: formatEmail(user.email) })}
      >
        <Button label={translate("common.continue")} onPress={leaveScreen} />
      </EmptyState>
    );
  }
  if (!error) {
    return (
      <EmptyState
        illustration={<Companion mood="thinking" size={COMPANION_SIZE} />}
        title={translate("auth.linkCheckingTitle")}
        message={translate("auth.linkCheckingMessage")}
      />
    );
  }

  const isExpired = getErrorCode(error) === "link_expired";
  const canRetry = !isExpired && getErrorCode(error) !== "other_account";
  return (
    <EmptyState
      illustration={isExpired ? "time-outline" : "alert-circle-outline"}
      title={translate(isExpired ? "auth.linkExpiredTitle" : "common.errorTitle")}
      message={translateError(error)}
    >
      {canRetry && <Button label={translate("common.tryAgain")} onPress={runAction} />}
      {isExpired && !user && (
        <Button
          label={translate("auth.resendCode")}
          onPress={() => router.replace("/sign-up")}
        />
      )}
      <Button
        label={translate("common.close")}
        variant="secondary"
        onPress={leaveScreen}
      />
    </EmptyState>
  );
}
