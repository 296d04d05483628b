import { router, useFocusEffect } from "expo-router";
import { useCallback } from "react";

import { useAppSelector } from "@/hooks/redux";
import { selectInvitationCode } from "@/store/slices/invitation";

/** Selects the Friends tab, which shows an opened invitation, once the tabs are in front. */
export function useInvitationRedirect(): void {
  const invitationCode = useAppSelector(selectInvitationCode);
  useFocusEffect(
    useCallback(() => {
      if (invitationCode !== null) {
        router.navigate("/friends");
      }
    }, [invitationCode]),
  );
}
