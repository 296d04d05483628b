import AsyncStorage from "@react-native-async-storage/async-storage";
import { Platform } from "react-native";
import { createHttpClient } from "@/lib/http-client";
import { registerApp } from "@/register-app";
import { createEventStream } from "@/services/event-stream";

import { addFakeStorePanel } from "./fake-store-panel";
import { FakeBilling } from "./fakeBilling";
import { FakeIdentityProvider } from "./fakeIdentityProvider";
import { FakeHomeWidget } from "./fakeHomeWidget";
import { FakePush } from "./fakePush";
import type { PlatformSetup } from "./platform-setup";

/* eslint-disable @typescript-eslint/no-require-imports -- each side crashes on the other platform when imported */
const { services, Wrapper }: PlatformSetup =
  Platform.OS === "web"
    ? require("./preview").setUpPreview()
    : require("./phone").setUpPhone();
/* eslint-enable @typescript-eslint/no-require-imports */

const billing = new FakeBilling();

registerApp(
  {
    ...services,
    billing,
    eventStream: createEventStream(services.apiUrl, WebSocket),
    homeWidget: new FakeHomeWidget(),
    httpClient: createHttpClient(services.apiUrl),
    identityProvider: new FakeIdentityProvider(
      Platform.OS === "ios" ? "apple" : "google",
    ),
    push: new FakePush(),
    storage: AsyncStorage,
  },
  addFakeStorePanel(billing, Wrapper),
);
