import { useCallback } from "react";

import { useAppSelector } from "@/hooks/redux";
import { useRefetchOnScreenFocus } from "@/hooks/use-refetch-on-screen-focus";
import { useListFriendsQuery } from "@/store/api/friends";

/** The Friends screen's data, fetched again on each visit and at midnight, when cheers reset. */
export function useFriends() {
  const { data, error, isFetching, refetch } = useListFriendsQuery();
  const today = useAppSelector((state) => state.device.date);
  // eslint-disable-next-line react-hooks/exhaustive-deps -- a new `today` must refetch
  useRefetchOnScreenFocus(useCallback(() => refetch(), [refetch, today]));
  return { data, error, isFetching, refetch };
}
