import type { AxiosInstance } from "axios";

import type { AudioCache } from "./audio-cache";
import type { Billing } from "./billing/billing";
import type { Connectivity } from "./connectivity";
import type { EventStream } from "./event-stream";
import type { IdentityProvider } from "./identity-provider";
import type { HomeWidget } from "./home-widget";
import type { FileSharing } from "./file-sharing";
import type { KeyValueStorage } from "./key-value-storage";
import type { LayoutDirection } from "./layout-direction";
import type { Push } from "./push";
import type { TimePicker } from "./time-picker";
import type { TokenStorage } from "./token-storage";

/** Everything the app needs from the phone and the network. An entry point supplies it. */
export interface Services {
  /** The API's origin, without a trailing slash. */
  apiUrl: string;
  audioCache: AudioCache;
  billing: Billing;
  connectivity: Connectivity;
  eventStream: EventStream;
  fileSharing: FileSharing;
  homeWidget: HomeWidget;
  httpClient: AxiosInstance;
  /** Null where the phone or the build has no platform sign-in. */
  identityProvider: IdentityProvider | null;
  layoutDirection: LayoutDirection;
  push: Push;
  storage: KeyValueStorage;
  TimePicker: TimePicker;
  tokenStorage: TokenStorage;
}
