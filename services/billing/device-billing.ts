import { Platform } from "react-native";

import {
  requireAppStoreBillingModule,
  requirePlayBillingModule,
} from "@/modules/store-billing";

import { createAppStoreBilling } from "./app-store-billing";
import type { Billing } from "./billing";
import { createPlayBilling } from "./play-billing";

export function createDeviceBilling(): Billing {
  return Platform.OS === "ios"
    ? createAppStoreBilling(requireAppStoreBillingModule())
    : createPlayBilling(requirePlayBillingModule());
}
