import type { ReactNode } from "react";

import { ConfirmationSheet } from "@/components/ui/confirmation-sheet";
import { Notice } from "@/components/ui/notice";
import { useAppDispatch, useAppSelector } from "@/hooks/redux";
import { useAsyncAction } from "@/hooks/use-async-action";
import { useCurrentUser } from "@/hooks/use-current-user";
import { useTranslation } from "@/hooks/use-translation";
import { formatEmail } from "@/lib/account-inputs";
import { signOut } from "@/store/session-thunks";
import { selectUnsentAttemptCount } from "@/store/slices/attempts";

export function SignOutSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { translate } = useTranslation();
  const dispatch = useAppDispatch();
  const { email } = useCurrentUser();
  const unsentAttemptCount = useAppSelector(selectUnsentAttemptCount);
  const { runAction, isRunning } = useAsyncAction(() => dispatch(signOut()));
  return (
    <ConfirmationSheet
      title={translate("settings.signOutTitle")}
      message={translate("settings.signOutMessage", { email: formatEmail(email) })}
      confirmLabel={translate("settings.signOutConfirm")}
      isLoading={isRunning}
      onConfirm={runAction}
      onCancel={onClose}
    >
      {unsentAttemptCount > 0 && (
        <Notice
          kind="warning"
          message={translate("settings.unsentAttempts", { count: unsentAttemptCount })}
        />
      )}
    </ConfirmationSheet>
  );
}
