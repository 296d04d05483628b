import { useEffect } from "react";

import { useAppDispatch, useAppSelector } from "@/hooks/redux";
import { getErrorCode } from "@/lib/api-error";
import { baseApi } from "@/store/api/base";
import { useGetChatQuery } from "@/store/api/chat";

/** True if the user lacks Premium, by the cached Home or by the server's 403. */
export function useIsChatRefused(lessonId: string): boolean {
  const dispatch = useAppDispatch();
  // A link can open the chat before Home has ever loaded.
  const isKnownFree = useAppSelector((state) => state.cache.home?.is_premium === false);
  const { error } = useGetChatQuery(lessonId, { skip: isKnownFree });
  const isForbidden = getErrorCode(error) === "premium_required";

  useEffect(() => {
    if (isForbidden) {
      dispatch(baseApi.util.invalidateTags(["Home", "Premium"]));
    }
  }, [dispatch, isForbidden]);

  return isKnownFree || isForbidden;
}
