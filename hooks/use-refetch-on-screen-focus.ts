import { useFocusEffect } from "expo-router";
import { useCallback } from "react";

/** A tab stays mounted, so its query would not otherwise run again when the user returns. */
export function useRefetchOnScreenFocus(refetch: () => unknown): void {
  useFocusEffect(useCallback(() => void refetch(), [refetch]));
}
