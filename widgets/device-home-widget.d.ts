import type { HomeWidget } from "@/services/home-widget";
import type { KeyValueStorage } from "@/services/key-value-storage";

/** Metro picks the .ios or .android file. Call it from the entry point's top level. */
export function createDeviceHomeWidget(storage: KeyValueStorage): HomeWidget;
