import AsyncStorage from "@react-native-async-storage/async-storage";

import { DeviceTimePicker } from "@/components/preferences/device-time-picker";
import { createHttpClient } from "@/lib/http-client";
import { registerApp } from "@/register-app";
import { createDeviceBilling } from "@/services/billing/device-billing";
import { createDeviceAudioCache } from "@/services/device-audio-cache";
import { createDeviceConnectivity } from "@/services/device-connectivity";
import { createDeviceFileSharing } from "@/services/device-file-sharing";
import { createDeviceIdentityProvider } from "@/services/device-identity-provider";
import { deviceLayoutDirection } from "@/services/device-layout-direction";
import { createDevicePush } from "@/services/device-push";
import { deviceTokenStorage } from "@/services/device-token-storage";
import { createEventStream } from "@/services/event-stream";
import { createDeviceHomeWidget } from "@/widgets/device-home-widget";

const apiUrl = process.env.EXPO_PUBLIC_API_URL?.replace(/\/$/, "");
if (!apiUrl) {
  throw new Error("EXPO_PUBLIC_API_URL was not set when this bundle was built.");
}

registerApp({
  apiUrl,
  audioCache: createDeviceAudioCache(),
  billing: createDeviceBilling(),
  connectivity: createDeviceConnectivity(),
  eventStream: createEventStream(apiUrl, WebSocket),
  fileSharing: createDeviceFileSharing(),
  homeWidget: createDeviceHomeWidget(AsyncStorage),
  httpClient: createHttpClient(apiUrl),
  identityProvider: createDeviceIdentityProvider(
    process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
  ),
  layoutDirection: deviceLayoutDirection,
  push: createDevicePush(),
  storage: AsyncStorage,
  TimePicker: DeviceTimePicker,
  tokenStorage: deviceTokenStorage,
});
