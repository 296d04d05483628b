import { router, useFocusEffect } from "expo-router";
import { useCallback } from "react";

import { useAppSelector } from "@/hooks/redux";
import { selectInvitationCode } from "@/store/slices/invitation";

/** Selects the Friends tab, which shows an opened invitation, once the tabs are in front. */
export function useInvitationRedirect(): void {
  const invitationCode = useAppSelector(selectInvitationCode);
  // iOS presents one modal at a time, so the invitation's sheet waits for the password's.
  const isPasswordPromptOpen = useAppSelector(
    (state) => state.account.passwordPromptReason !== null,
  );
  useFocusEffect(
    useCallback(() => {
      if (invitationCode !== null && !isPasswordPromptOpen) {
        router.navigate("/friends");
      }
    }, [invitationCode, isPasswordPromptOpen]),
  );
}
