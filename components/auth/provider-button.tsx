import type { ReactNode } from "react";

import { AuthErrorNotice } from "@/components/auth/auth-error-notice";
import { GoogleLogo } from "@/components/auth/google-logo";
import { Button } from "@/components/ui/button";
import { useAppDispatch } from "@/hooks/redux";
import { useAsyncAction } from "@/hooks/use-async-action";
import { useTranslation } from "@/hooks/use-translation";
import type { IdentityProvider } from "@/services/identity-provider";
import { signInWithProvider } from "@/store/account-thunks";

export function ProviderButton({ provider }: { provider: IdentityProvider }): ReactNode {
  const { translate } = useTranslation();
  const dispatch = useAppDispatch();
  const signIn = useAsyncAction(() => dispatch(signInWithProvider(provider)));
  return (
    <>
      <Button
        label={translate(`auth.continueWith.${provider.name}`)}
        variant="provider"
        icon={provider.name === "google" ? <GoogleLogo /> : "logo-apple"}
        isLoading={signIn.isRunning}
        onPress={signIn.runAction}
      />
      <AuthErrorNotice error={signIn.error} />
    </>
  );
}
