import { router } from "expo-router";
import { useEffect } from "react";

import { useAppDispatch } from "@/hooks/redux";
import { useServices } from "@/hooks/use-services";
import { baseApi } from "@/store/api/base";

const PATHS_BY_TYPE = { cheer: "/friends", reminder: "/" } as const;

/** Refreshes the friends data on a cheer, and opens the screen of a tapped notification. */
export function useNotificationHandling(): void {
  const { push } = useServices();
  const dispatch = useAppDispatch();

  useEffect(
    () =>
      push.onReceive(({ type, wasOpened }) => {
        if (type === "cheer") {
          dispatch(baseApi.util.invalidateTags(["Friends"]));
        }
        if (wasOpened) {
          if (router.canDismiss()) {
            router.dismissAll();
          }
          router.navigate(PATHS_BY_TYPE[type]);
        }
      }),
    [dispatch, push],
  );
}
