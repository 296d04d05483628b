const { defineConfig } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const i18next = require("eslint-plugin-i18next");

const DEV_IMPORTS = {
  group: ["@/dev", "@/dev/*", "**/dev/*"],
  message: "Product code must not import from dev/.",
};

const NATIVE_PRIMITIVES = {
  name: "react-native",
  importNames: ["Alert", "Pressable", "Switch", "Text", "TextInput", "TouchableOpacity"],
  allowTypeImports: true,
  message: "Use the labelled, scaled and themed component in components/ui.",
};

const LARGE_ROOT_IMPORTS = ["date-fns", "@expo/vector-icons"].map((name) => ({
  name,
  message: "Import by subpath; the root import adds the whole package to the bundle.",
}));

function restrictImports({ paths = [], upperLayers = [] }) {
  const layerPatterns = upperLayers.map((layer) => ({
    group: [`@/${layer}`, `@/${layer}/*`],
    allowTypeImports: true,
    message:
      "Imports point one way: routes, components and hooks, store, services and lib.",
  }));
  return {
    "no-restricted-imports": [
      "error",
      {
        paths: [...LARGE_ROOT_IMPORTS, ...paths],
        patterns: [DEV_IMPORTS, ...layerPatterns],
      },
    ],
  };
}

module.exports = defineConfig([
  expoConfig,
  { ignores: ["**/dist/", "**/.expo/", "server/", "store/api/generated.ts"] },
  {
    rules: {
      "no-console": "error",
      "import/order": [
        "error",
        {
          groups: [["builtin", "external"], "internal", ["parent", "sibling", "index"]],
          pathGroups: [{ pattern: "@/**", group: "internal" }],
          "newlines-between": "always",
        },
      ],
      // tsc checks these, and the rules parse every imported package again.
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    rules: { "@typescript-eslint/no-explicit-any": "error" },
  },
  {
    // Playwright reads a fixture's dependencies from its destructuring pattern.
    files: ["e2e/**"],
    rules: { "no-empty-pattern": "off" },
  },
  {
    files: ["**/*.js"],
    languageOptions: { globals: { __dirname: "readonly" } },
  },
  {
    files: ["dev/scripts/**", "scripts/**", "benchmarks/**"],
    rules: { "no-console": "off" },
  },
  {
    ignores: ["dev/**", "e2e/**", "tests/**", "benchmarks/**", "playwright.config.ts"],
    rules: restrictImports({}),
  },
  {
    files: ["app/**", "components/**", "hooks/**"],
    ignores: ["components/ui/**"],
    rules: restrictImports({ paths: [NATIVE_PRIMITIVES], upperLayers: ["app"] }),
  },
  {
    files: ["app/**", "components/**", "hooks/**"],
    rules: {
      "no-restricted-properties": [
        "error",
        {
          object: "router",
          property: "push",
          message: "Use router.navigate; on a double tap, push opens the screen twice.",
        },
      ],
    },
  },
  {
    files: ["store/**"],
    rules: restrictImports({ upperLayers: ["app", "components", "hooks"] }),
  },
  {
    files: ["constants/**", "lib/**", "services/**"],
    rules: restrictImports({ upperLayers: ["app", "components", "hooks", "store"] }),
  },
  {
    files: ["app/**/*.tsx", "components/**/*.tsx"],
    plugins: { i18next },
    rules: {
      "i18next/no-literal-string": [
        "error",
        {
          mode: "jsx-only",
          "jsx-attributes": {
            include: [
              ".*[lL]abel",
              ".*[mM]essage",
              "title",
              "detail",
              "hint",
              "placeholder",
            ],
          },
          // Lower-case identifiers are token, icon and state names, not prose.
          words: { exclude: [/^\P{L}+$/u, /^[a-z][a-z0-9_.-]*$/] },
          callees: { exclude: ["translate", "format.*"] },
        },
      ],
    },
  },
]);
