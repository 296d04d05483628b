import { useNavigation, useRouter } from "expo-router";
import { useCallback } from "react";

import { useHomePath } from "@/hooks/use-home-path";

/** Returns a function that leaves the screen, also when a link opened it with no history. */
export function useGoBack(): () => void {
  const router = useRouter();
  const navigation = useNavigation();
  const homePath = useHomePath();
  return useCallback(() => {
    // A second tap, or a request that completes late, must not close the screen beneath.
    if (!navigation.isFocused()) {
      return;
    }
    if (router.canGoBack()) {
      router.back();
    } else {
      router.replace(homePath);
    }
  }, [navigation, router, homePath]);
}
