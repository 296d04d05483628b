const fs = require("node:fs");
const path = require("node:path");
const { withFinalizedMod } = require("expo/config-plugins");

const PROVIDER_FILE_NAME = "StreakWidget.java";

/** Replaces the empty provider class that react-native-android-widget generates. */
module.exports = function withMidnightUpdate(config) {
  return withFinalizedMod(config, [
    "android",
    (modConfig) => {
      const packageName = `${modConfig.android.package}.widget`;
      const source = fs.readFileSync(path.join(__dirname, PROVIDER_FILE_NAME), "utf8");
      fs.writeFileSync(
        path.join(
          modConfig.modRequest.platformProjectRoot,
          "app/src/main/java",
          ...packageName.split("."),
          PROVIDER_FILE_NAME,
        ),
        source.replace(/^package .*;/, `package ${packageName};`),
      );
      return modConfig;
    },
  ]);
};
