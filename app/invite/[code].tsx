import { router, useFocusEffect, useLocalSearchParams } from "expo-router";
import { useCallback } from "react";

import { useAppDispatch } from "@/hooks/redux";
import { useHomePath } from "@/hooks/use-home-path";
import { invitationOpened } from "@/store/slices/invitation";

/** Stores an invitation link's code, which the Friends tab shows once the user can reach it. */
export default function InvitationRoute(): null {
  const { code } = useLocalSearchParams<{ code: string }>();
  const dispatch = useAppDispatch();
  const homePath = useHomePath();

  useFocusEffect(
    useCallback(() => {
      dispatch(invitationOpened(code));
      router.dismissTo(homePath);
    }, [code, dispatch, homePath]),
  );

  return null;
}
