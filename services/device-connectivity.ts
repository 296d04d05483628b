import NetInfo from "@react-native-community/netinfo";

import type { Connectivity } from "./connectivity";

export function createDeviceConnectivity(): Connectivity {
  // NetInfo would otherwise poll a third-party URL; the API's own replies show reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
