import AsyncStorage from "@react-native-async-storage/async-storage";

import { createHttpClient } from "@/lib/http-client";
import { registerApp } from "@/register-app";
import { createDeviceBilling } from "@/services/billing/device-billing";
import { createDeviceAudioCache } from "@/services/device-audio-cache";
import { createDeviceConnectivity } from "@/services/device-connectivity";
import { deviceLayoutDirection } from "@/services/device-layout-direction";
import { createDevicePush } from "@/services/device-push";
import { deviceTokenStorage } from "@/services/device-token-storage";
import { createEventStream } from "@/services/event-stream";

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
  httpClient: createHttpClient(apiUrl),
  layoutDirection: deviceLayoutDirection,
  push: createDevicePush(),
  storage: AsyncStorage,
  tokenStorage: deviceTokenStorage,
});
