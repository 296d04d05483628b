import type { ComponentType, ReactNode } from "react";
import type { Services } from "@/services";

export const API_PORT = process.env.EXPO_PUBLIC_API_PORT ?? "8000";

/** What differs between a phone and the browser preview in development. */
export type PlatformSetup = {
  services: Pick<
    Services,
    | "apiUrl"
    | "audioCache"
    | "connectivity"
    | "fileSharing"
    | "layoutDirection"
    | "TimePicker"
    | "tokenStorage"
  >;
  Wrapper?: ComponentType<{ children: ReactNode }>;
};
