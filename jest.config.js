process.env.TZ = "UTC";

const UNTRANSPILED_PACKAGES = [
  "(jest-)?react-native",
  "@react-native",
  "@react-navigation",
  "@?expo",
  "@gorhom",
  "@reduxjs",
  "d3-",
  "immer",
  "make-plural",
  "nativewind",
  "react-redux",
  "standard-navigation",
];

// Jest has no styles and mocks Reanimated, so NativeWind's and the worklets' slow transforms are off.
const BABEL_OPTIONS = {
  configFile: false,
  presets: [["babel-preset-expo", { reanimated: false, worklets: false }]],
};

module.exports = {
  maxWorkers: "100%",
  // With a cold cache, the first test that renders the app transforms every route.
  testTimeout: 120_000,
  projects: ["ios", "android"].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/tests/**/*.test.{ts,tsx}"],
    modulePathIgnorePatterns: ["<rootDir>/server/.venv", "<rootDir>/dev/dist"],
    setupFilesAfterEnv: ["<rootDir>/tests/support/setup.ts"],
    moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
    transform: {
      // d3-hierarchy ships as .mjs, which the preset does not transform.
      "\\.mjs$": "babel-jest",
      "\\.[jt]sx?$": [
        "babel-jest",
        { ...BABEL_OPTIONS, caller: { name: "metro", bundler: "metro", platform } },
      ],
    },
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join("|")})`],
  })),
};
