import "./preview.css";

import { setWasmUrl } from "@lottiefiles/dotlottie-react";
import { Asset } from "expo-asset";
import type { Connectivity } from "@/services/connectivity";
import type { LayoutDirection } from "@/services/layout-direction";
import type { TokenStorage } from "@/services/token-storage";

import { API_PORT, type PlatformSetup } from "../platform-setup";
import { previewAudioCache } from "./audio-cache";
import { previewFileSharing } from "./file-sharing";
import { PreviewFrame } from "./preview-frame";
import { PREVIEW_STORAGE_KEYS } from "./storage-keys";
import { PreviewTimePicker } from "./time-picker";

const tokenStorage: TokenStorage = {
  loadToken: async () => localStorage.getItem(PREVIEW_STORAGE_KEYS.token),
  saveToken: async (token) => localStorage.setItem(PREVIEW_STORAGE_KEYS.token, token),
  deleteToken: async () => localStorage.removeItem(PREVIEW_STORAGE_KEYS.token),
};

const layoutDirection: LayoutDirection = {
  getDirection: () => (document.documentElement.dir === "rtl" ? "rtl" : "ltr"),
  async restartWithDirection(direction) {
    localStorage.setItem(PREVIEW_STORAGE_KEYS.direction, direction);
    // A phone restarts at the root route.
    location.replace("/");
  },
};

const connectivity: Connectivity = {
  subscribe(listener) {
    const reportState = () => listener(navigator.onLine);
    const controller = new AbortController();
    window.addEventListener("online", reportState, controller);
    window.addEventListener("offline", reportState, controller);
    reportState();
    return () => controller.abort();
  },
};

/** A browser scrolls a clipped view to reveal the focused element; a phone cannot. */
function resetClippedScroll({ target }: Event): void {
  if (
    target instanceof HTMLDivElement &&
    getComputedStyle(target).overflowY === "hidden"
  ) {
    target.scrollTop = 0;
  }
}

export function setUpPreview(): PlatformSetup {
  document.addEventListener("scroll", resetClippedScroll, { capture: true });
  document.documentElement.dir =
    localStorage.getItem(PREVIEW_STORAGE_KEYS.direction) ?? "ltr";
  // Lottie's web player would otherwise fetch its renderer from a CDN.
  setWasmUrl(
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- Metro resolves assets through require
    Asset.fromModule(require("@lottiefiles/dotlottie-web/dist/dotlottie-player.wasm"))
      .uri,
  );
  return {
    services: {
      apiUrl:
        localStorage.getItem(PREVIEW_STORAGE_KEYS.apiUrl) ??
        process.env.EXPO_PUBLIC_API_URL ??
        `http://${location.hostname}:${API_PORT}`,
      audioCache: previewAudioCache,
      connectivity,
      fileSharing: previewFileSharing,
      layoutDirection,
      TimePicker: PreviewTimePicker,
      tokenStorage,
    },
    Wrapper: PreviewFrame,
  };
}
