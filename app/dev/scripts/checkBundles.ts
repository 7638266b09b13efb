import { execFileSync } from "node:child_process";
import { globSync, mkdtempSync, readFileSync, rmSync, statSync } from "node:fs";
import { availableParallelism, tmpdir } from "node:os";
import path from "node:path";

import { APP_DIRECTORY, EXPO_CLI, EXPO_ENVIRONMENT } from "./processes";

const PLATFORMS = ["android", "ios"];
const ENTRY_SOURCE = /\/app\/index\.ts$/;
const DEVELOPMENT_SOURCE =
  /^(?!.*\/node_modules\/).*(\/app\/(dev|test)\/|\.test\.tsx?$)/;

/** app.config.js requires them; the exported bundles are never run. */
const BUILD_SETTINGS = {
  API_URL: "https://coldre.invalid",
  TERMS_URL: "https://coldre.invalid/terms",
  PRIVACY_URL: "https://coldre.invalid/privacy",
};

function exportBundles(outputDirectory: string): void {
  const platformArgs = PLATFORMS.flatMap((platform) => [
    "--platform",
    platform,
  ]);
  execFileSync(
    process.execPath,
    [
      EXPO_CLI,
      "export",
      ...platformArgs,
      // Metro's default is one worker on two cores.
      `--max-workers=${availableParallelism()}`,
      "--source-maps",
      "--output-dir",
      outputDirectory,
    ],
    {
      cwd: APP_DIRECTORY,
      env: {
        ...BUILD_SETTINGS,
        ...process.env,
        ...EXPO_ENVIRONMENT,
      },
      stdio: ["ignore", "ignore", "inherit"],
    },
  );
}

function checkBundle(platform: string, outputDirectory: string): void {
  const mapPaths = globSync(
    path.join(outputDirectory, `_expo/static/js/${platform}/*.map`),
  );
  const sources = mapPaths.flatMap(
    (mapPath) =>
      (JSON.parse(readFileSync(mapPath, "utf8")) as { sources: string[] })
        .sources,
  );
  // Otherwise a change in the maps' path format would pass the next check unnoticed.
  if (!sources.some((source) => ENTRY_SOURCE.test(source))) {
    throw new Error(`The ${platform} source maps do not list app/index.ts`);
  }
  const developmentSources = sources.filter((source) =>
    DEVELOPMENT_SOURCE.test(source),
  );
  if (developmentSources.length > 0) {
    throw new Error(
      `The ${platform} bundle contains ${developmentSources.join(", ")}`,
    );
  }
  const sizeBytes = mapPaths.reduce(
    (total, mapPath) => total + statSync(mapPath.replace(/\.map$/, "")).size,
    0,
  );
  console.log(
    `${platform}: ${(sizeBytes / 1e6).toFixed(1)} MB of bytecode from ${sources.length} sources, none in dev/ or test/`,
  );
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), "coldre-export-"));
try {
  exportBundles(outputDirectory);
  PLATFORMS.forEach((platform) => checkBundle(platform, outputDirectory));
} finally {
  rmSync(outputDirectory, { recursive: true });
}
