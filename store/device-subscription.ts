import { AppState, type AppStateStatus } from "react-native";

import type { Connectivity } from "@/services/connectivity";
import type { AppStore } from "@/store";
import { baseApi } from "@/store/api/base";
import {
  calendarRead,
  connectivityChanged,
  foregroundChanged,
} from "@/store/slices/device";

const CALENDAR_CHECK_INTERVAL_MS = 15_000;

/** Mirrors the network, the app state and the date into the store. Returns the unsubscriber. */
export function subscribeToDevice(
  { dispatch, getState }: AppStore,
  connectivity: Connectivity,
): () => void {
  const { onFocus, onFocusLost, onOffline, onOnline } = baseApi.internalActions;

  function reportConnectivity(isOnline: boolean): void {
    if (isOnline !== getState().device.isOnline) {
      dispatch(connectivityChanged(isOnline));
      dispatch(isOnline ? onOnline() : onOffline());
    }
  }

  function reportAppState(appState: AppStateStatus): void {
    // "inactive" is a system dialog or the app switcher over a visible app.
    if (appState !== "inactive") {
      dispatch(calendarRead());
      dispatch(foregroundChanged(appState === "active"));
      dispatch(appState === "active" ? onFocus() : onFocusLost());
    }
  }

  const unsubscribeFromConnectivity = connectivity.subscribe(reportConnectivity);
  const appStateSubscription = AppState.addEventListener("change", reportAppState);
  // The store outlives an Android activity, and the next one is active before it mounts the UI.
  if (!getState().device.isForeground) {
    reportAppState(AppState.currentState);
  }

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
