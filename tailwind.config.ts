import path from "node:path";
import type { Config } from "tailwindcss";
import plugin from "tailwindcss/plugin";

import { BORDER_WIDTH, COLORS, RADII } from "./constants/theme";

function mapEntries<Value>(
  record: Record<string, Value>,
  mapEntry: (name: string, value: Value) => [string, string],
): Record<string, string> {
  return Object.fromEntries(
    Object.entries(record).map(([name, value]) => mapEntry(name, value)),
  );
}

function getColorVariables(colors: Record<string, string>): Record<string, string> {
  return mapEntries(colors, (name, color) => [`--${name}`, color]);
}

const config: Config = {
  content: ["app", "components"].map((directory) =>
    path.join(__dirname, directory, "**/*.tsx"),
  ),
  darkMode: "class",
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the preset's declaration file is empty
  presets: [require("nativewind/preset")],
  theme: {
    colors: {
      transparent: "transparent",
      ...mapEntries(COLORS.light, (name) => [name, `var(--${name})`]),
    },
    extend: {
      borderRadius: mapEntries(RADII, (name, radius) => [name, `${radius}px`]),
      borderWidth: { DEFAULT: `${BORDER_WIDTH}px` },
    },
  },
  plugins: [
    plugin(({ addBase }) => {
      addBase({
        ":root": getColorVariables(COLORS.light),
        "@media (prefers-color-scheme: dark)": {
          ":root": getColorVariables(COLORS.dark),
        },
      });
    }),
  ],
};

export default config;
