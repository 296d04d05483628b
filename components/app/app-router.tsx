import { ExpoRoot } from "expo-router";
import { useEffect, type ComponentProps, type ReactNode } from "react";
import { useStore } from "react-redux";

import type { RootState } from "@/store";
import { resumePathOpened } from "@/store/slices/preferences";

/**
 * After `restartApp`, starts on the screen that the user was on. The system would otherwise
 * report the launch URL again, such as a sign-in link that is already consumed.
 */
export function AppRouter({
  context,
  location,
}: ComponentProps<typeof ExpoRoot>): ReactNode {
  const store = useStore<RootState>();
  // Not a subscription: each render of ExpoRoot rebuilds the routes and remounts every screen.
  const { resumePath } = store.getState().preferences;

  useEffect(() => {
    store.dispatch(resumePathOpened());
  }, [store]);

  return <ExpoRoot context={context} location={resumePath ?? location} />;
}
