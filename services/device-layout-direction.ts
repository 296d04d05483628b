import { reloadAppAsync } from "expo";
import * as Updates from "expo-updates";
import { I18nManager } from "react-native";

import type { LayoutDirection } from "./layout-direction";

export const deviceLayoutDirection: LayoutDirection = {
  getDirection: () => (I18nManager.isRTL ? "rtl" : "ltr"),
  async restartWithDirection(direction) {
    // Without allowRTL(false), a phone set to Arabic would mirror an English layout.
    I18nManager.allowRTL(direction === "rtl");
    I18nManager.forceRTL(direction === "rtl");
    await (Updates.isEnabled ? Updates.reloadAsync() : reloadAppAsync());
  },
};
