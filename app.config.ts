import type { ExpoConfig } from "expo/config";

import privacyManifest from "./constants/privacy-manifest.json";

const APPLICATION_ID = "app.dayleaf";
/** The server's pages that open in the app. Its association files list the same paths. */
const APP_LINK_PATHS = ["/sign-in-link", "/invite"];

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
// Both platforms verify app links over HTTPS only.
const appLinkHosts = apiUrl?.startsWith("https:") ? [new URL(apiUrl).hostname] : [];

const config: ExpoConfig = {
  name: "Dayleaf",
  slug: "dayleaf",
  scheme: "dayleaf",
  version: "1.0.0",
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/images/icon.png",
  // expo-updates only restarts the app; no update server is configured.
  updates: { enabled: false },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    associatedDomains: appLinkHosts.flatMap((host) => [
      `applinks:${host}`,
      `webcredentials:${host}`,
    ]),
    usesAppleSignIn: true,
    privacyManifests: privacyManifest,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    intentFilters: appLinkHosts.map((host) => ({
      action: "VIEW",
      autoVerify: true,
      category: ["BROWSABLE", "DEFAULT"],
      data: APP_LINK_PATHS.map((pathPrefix) => ({ scheme: "https", host, pathPrefix })),
    })),
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    adaptiveIcon: {
      foregroundImage: "./assets/images/adaptive-icon.png",
      monochromeImage: "./assets/images/adaptive-icon-monochrome.png",
      backgroundColor: "#087A43",
    },
  },
  plugins: [
    "expo-apple-authentication",
    ["expo-router", { sitemap: false }],
    ["expo-secure-store", { faceIDPermission: false }],
    ["expo-localization", { supportedLocales: ["en", "he", "es", "de", "fr", "pt"] }],
    ["expo-audio", { microphonePermission: false, recordAudioAndroid: false }],
    [
      "expo-notifications",
      { icon: "./assets/images/notification-icon.png", color: "#087A43" },
    ],
    [
      "expo-widgets",
      {
        bundleIdentifier: `${APPLICATION_ID}.widgets`,
        groupIdentifier: `group.${APPLICATION_ID}`,
        widgets: [
          {
            name: "StreakWidget",
            displayName: "Dayleaf",
            // The plugin cannot localize the picker's text, so it has only the app's name.
            description: "",
            supportedFamilies: ["systemSmall"],
            contentMarginsDisabled: true,
          },
        ],
      },
    ],
    [
      "react-native-android-widget",
      {
        widgets: [
          {
            name: "StreakWidget",
            label: "Dayleaf",
            minWidth: "110dp",
            minHeight: "110dp",
            targetCellWidth: 2,
            targetCellHeight: 2,
            previewImage: "./assets/images/splash-icon.png",
            updatePeriodMillis: 3 * 60 * 60 * 1000,
          },
        ],
      },
    ],
    "./widgets/with-midnight-update",
    [
      "expo-splash-screen",
      {
        image: "./assets/images/splash-icon.png",
        imageWidth: 200,
        backgroundColor: "#FFFFFF",
        dark: { backgroundColor: "#1C1917" },
      },
    ],
  ],
};

export default config;
