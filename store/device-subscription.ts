import { AppState } from "react-native";

import type { Connectivity } from "@/services/connectivity";
import type { AppDispatch } from "@/store";
import { baseApi } from "@/store/api/base";
import {
  calendarRead,
  connectivityChanged,
  foregroundChanged,
} from "@/store/slices/device";

const CALENDAR_CHECK_INTERVAL_MS = 15_000;

/** Mirrors the network, the app state and the date into the store. Returns the unsubscriber. */
export function subscribeToDevice(
  dispatch: AppDispatch,
  connectivity: Connectivity,
): () => void {
  const { onFocus, onFocusLost, onOffline, onOnline } = baseApi.internalActions;

  let wasOnline = true;
  const unsubscribeFromConnectivity = connectivity.subscribe((isOnline) => {
    if (isOnline !== wasOnline) {
      wasOnline = isOnline;
      dispatch(connectivityChanged(isOnline));
      dispatch(isOnline ? onOnline() : onOffline());
    }
  });

  const appStateSubscription = AppState.addEventListener("change", (appState) => {
    // "inactive" is a system dialog or the app switcher over a visible app.
    if (appState !== "inactive") {
      dispatch(calendarRead());
      dispatch(foregroundChanged(appState === "active"));
      dispatch(appState === "active" ? onFocus() : onFocusLost());
    }
  });

  const calendarTimer = setInterval(
    () => dispatch(calendarRead()),
    CALENDAR_CHECK_INTERVAL_MS,
  );

  return () => {
    unsubscribeFromConnectivity();
    appStateSubscription.remove();
    clearInterval(calendarTimer);
  };
}
