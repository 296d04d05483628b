const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

const repositoryDirectory = path.dirname(__dirname);
const config = getDefaultConfig(__dirname);

config.watchFolders = [repositoryDirectory];
config.resolver.assetExts.push("wasm");

module.exports = withNativeWind(config, {
  input: path.join(repositoryDirectory, "global.css"),
  configPath: path.join(repositoryDirectory, "tailwind.config.ts"),
  disableTypeScriptGeneration: true,
  inlineRem: 16,
});
