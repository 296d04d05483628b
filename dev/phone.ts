import Constants from "expo-constants";
import { DeviceTimePicker } from "@/components/preferences/device-time-picker";
import { createDeviceAudioCache } from "@/services/device-audio-cache";
import { createDeviceConnectivity } from "@/services/device-connectivity";
import { createDeviceFileSharing } from "@/services/device-file-sharing";
import { deviceLayoutDirection } from "@/services/device-layout-direction";
import { deviceTokenStorage } from "@/services/device-token-storage";

import { API_PORT, type PlatformSetup } from "./platform-setup";

export function setUpPhone(): PlatformSetup {
  // The dev API runs on the computer that serves this bundle.
  const hostname = Constants.expoConfig?.hostUri?.split(":")[0] ?? "localhost";
  return {
    services: {
      apiUrl: process.env.EXPO_PUBLIC_API_URL ?? `http://${hostname}:${API_PORT}`,
      audioCache: createDeviceAudioCache(),
      connectivity: createDeviceConnectivity(),
      fileSharing: createDeviceFileSharing(),
      layoutDirection: deviceLayoutDirection,
      TimePicker: DeviceTimePicker,
      tokenStorage: deviceTokenStorage,
    },
  };
}
