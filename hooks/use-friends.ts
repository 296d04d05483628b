import { useFocusEffect } from "expo-router";
import { useCallback } from "react";

import { useAppSelector } from "@/hooks/redux";
import { isNetworkError } from "@/lib/api-error";
import { useListFriendsQuery } from "@/store/api/friends";

/** The Friends screen's data, fetched again on each visit and at midnight, when cheers reset. */
export function useFriends() {
  const { data, error, isFetching, refetch } = useListFriendsQuery();
  const isOnline = useAppSelector((state) => state.device.isOnline);
  const today = useAppSelector((state) => state.device.date);

  useFocusEffect(
    useCallback(() => {
      void refetch();
      // eslint-disable-next-line react-hooks/exhaustive-deps -- a new `today` must refetch
    }, [refetch, today]),
  );

  return {
    data,
    error,
    isFetching,
    refetch,
    isOffline: !isOnline || isNetworkError(error),
  };
}
