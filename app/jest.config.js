const preset = require("jest-expo/jest-preset");

const untranspiledPackages = ["color", "pdfjs-dist", "fast-check", "pure-rand"];

const createProject = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  resolver: "react-native-reanimated/jest/resolver",
  moduleNameMapper: {
    "^@/(.*)$": "<rootDir>/src/$1",
    // The presets have no XMLHttpRequest, so axios needs its Node build.
    "^axios$": require.resolve("axios"),
  },
  transform: {
    "\\.mjs$": [
      "babel-jest",
      { caller: { name: "metro", bundler: "metro", platform } },
    ],
  },
  transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
    pattern.replace("(?!(", `(?!(${untranspiledPackages.join("|")}|`),
  ),
  setupFilesAfterEnv: ["<rootDir>/test/support/setupQueries.ts"],
  setupFiles: [
    "react-native-gesture-handler/jestSetup",
    "<rootDir>/test/support/setup.js",
  ],
});

module.exports = {
  globalSetup: "<rootDir>/test/support/server/globalSetup.js",
  globalTeardown: "<rootDir>/test/support/server/globalTeardown.js",
  // The default leaves one core idle, which on a two-core machine is half of them.
  maxWorkers: "100%",
  testTimeout: 120_000,
  projects: [
    createProject("ios"),
    // Tests that render nothing (.ts) do not depend on the platform and run once.
    { ...createProject("android"), testMatch: ["**/*.test.tsx"] },
  ],
};
