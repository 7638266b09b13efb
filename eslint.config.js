const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const reactNative = require("eslint-plugin-react-native");
const typescript = require("typescript-eslint");

const developmentCode = {
  group: ["**/dev/**", "**/test/**", "node:*"],
  message: "Production code must not import dev/, test/ or Node modules.",
};
const nativeModules = {
  group: [
    "**/platform/native/**",
    "/expo-*",
    "!/expo-linear-gradient",
    "!/expo-status-bar",
    "@react-native-*/*",
    "react-native-pdf",
    "react-native-quick-crypto",
  ],
  message: "Only src/platform/native/ imports a native-only module.",
};
const userInterface = {
  group: [
    "react",
    "react-native*",
    "@react-navigation/*",
    "**/screens/**",
    "**/components/**",
    "**/hooks/**",
  ],
  message: "Services and domain rules must not import the user interface.",
};
const inputOutput = {
  group: [
    "**/services/**",
    "@/database/*",
    "!@/database/records",
    "!@/database/tombstones",
    "@/platform/*",
    "@/api/*",
    "axios",
  ],
  allowTypeImports: true,
  message: "Domain rules must not import code that performs I/O.",
};

const restrictImports = (files, patterns) => ({
  files,
  ignores: ["**/*.test.*"],
  rules: {
    "@typescript-eslint/no-restricted-imports": ["error", { patterns }],
  },
});

module.exports = defineConfig([
  globalIgnores([
    "server/",
    "**/dist/",
    "**/.expo/",
    "app/android/",
    "app/ios/",
    "app/src/api/schema.d.ts",
    "app/src/database/migrations/",
  ]),
  expoConfig,
  {
    settings: {
      "import/internal-regex": "^@/",
      "import/resolver": { typescript: { project: "app/tsconfig.json" } },
    },
    rules: {
      // tsc checks these, and faster.
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      "import/order": [
        "error",
        {
          alphabetize: { order: "asc", caseInsensitive: true },
          groups: [["builtin", "external"], "internal", "parent", "sibling"],
          pathGroups: [{ pattern: "@/**", group: "internal" }],
          "newlines-between": "always",
        },
      ],
      "no-empty": "error",
    },
  },
  {
    files: ["**/*.js"],
    languageOptions: { globals: { __dirname: "readonly", jest: "readonly" } },
  },
  {
    files: ["**/*.ts", "**/*.tsx"],
    extends: [typescript.configs.recommendedTypeChecked.slice(1)],
    languageOptions: {
      parserOptions: {
        project: "app/tsconfig.json",
        tsconfigRootDir: __dirname,
      },
    },
    rules: {
      "@typescript-eslint/no-deprecated": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
      "max-lines": ["error", 300],
    },
  },
  {
    // Fakes implement asynchronous interfaces with synchronous bodies.
    files: ["app/test/**/*.ts", "app/dev/**/*.ts", "**/*.test.*"],
    rules: { "@typescript-eslint/require-await": "off" },
  },
  {
    files: ["app/src/**/*.ts", "app/src/**/*.tsx"],
    ignores: ["**/*.test.*"],
    plugins: { "react-native": reactNative },
    rules: {
      "@typescript-eslint/explicit-module-boundary-types": "error",
      "no-console": "error",
      "react/jsx-no-literals": [
        "error",
        { noStrings: true, ignoreProps: true },
      ],
      "react-native/no-inline-styles": "error",
    },
  },
  restrictImports(["app/src/**/*.{ts,tsx}"], [developmentCode, nativeModules]),
  restrictImports(
    ["app/src/platform/native/**/*.{ts,tsx}", "app/index.ts"],
    [developmentCode],
  ),
  restrictImports(
    ["app/src/features/*/services/**/*.ts"],
    [developmentCode, nativeModules, userInterface],
  ),
  restrictImports(
    ["app/src/features/*/domain/**/*.ts"],
    [developmentCode, nativeModules, userInterface, inputOutput],
  ),
]);
