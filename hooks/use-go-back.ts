import { useRouter } from "expo-router";
import { useCallback } from "react";

import { useHomePath } from "@/hooks/use-home-path";

/** Returns a function that leaves the screen, also when a link opened it with no history. */
export function useGoBack(): () => void {
  const router = useRouter();
  const homePath = useHomePath();
  return useCallback(() => {
    if (router.canGoBack()) {
      router.back();
    } else {
      router.replace(homePath);
    }
  }, [router, homePath]);
}
