import { execFileSync } from "node:child_process";
import { cpSync, symlinkSync } from "node:fs";
import path from "node:path";

/** Prebuild rewrites package.json, so it gets copies of the small inputs. */
const COPIED_PATHS = [
  "app.config.ts",
  "package.json",
  "tsconfig.json",
  "plugins",
  "modules",
  "src",
];
const LINKED_PATHS = ["assets", "node_modules"];

function runExpo(projectDirectory: string, commandArguments: string[]): string {
  return execFileSync(process.execPath, commandArguments, {
    cwd: projectDirectory,
    encoding: "utf8",
    env: { ...process.env, CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
  });
}

/** Generates `ios/` and `android/` in `outputDirectory` without changing `repositoryRoot`. */
export function runPrebuild(repositoryRoot: string, outputDirectory: string): void {
  for (const name of COPIED_PATHS) {
    cpSync(path.join(repositoryRoot, name), path.join(outputDirectory, name), { recursive: true });
  }
  for (const name of LINKED_PATHS) {
    symlinkSync(path.join(repositoryRoot, name), path.join(outputDirectory, name), "junction");
  }
  runExpo(outputDirectory, [require.resolve("expo/bin/cli"), "prebuild", "--no-install"]);
}

/** Returns the JSON in which autolinking lists the native modules of `platform`. */
export function resolveNativeModules(projectDirectory: string, platform: string): string {
  const autolinking = require.resolve("expo/bin/autolinking");
  return runExpo(projectDirectory, [autolinking, "resolve", "--platform", platform, "--json"]);
}
