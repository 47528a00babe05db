/** Exports the three production bundles, and fails if one of them holds development or test code. */
import { execFileSync } from "node:child_process";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

const OUTPUT_DIRECTORY = "build/bundles";
const DEVELOPMENT_SOURCE = /^\/(dev|test|e2e|bench)\//;

function readSourcePaths(platform: string): string[] {
  const bundleDirectory = path.join(OUTPUT_DIRECTORY, "_expo/static/js", platform);
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith(".map"))
    .flatMap((fileName): string[] => {
      return JSON.parse(readFileSync(path.join(bundleDirectory, fileName), "utf8")).sources;
    });
}

// The package has no Hermes compiler for Linux on Arm.
const hasHermesCompiler = !(process.platform === "linux" && process.arch === "arm64");
const exportArguments = ["--platform", "all", "--source-maps", "--output-dir", OUTPUT_DIRECTORY];
if (!hasHermesCompiler) exportArguments.push("--no-bytecode");
execFileSync("npx", ["expo", "export", ...exportArguments], { stdio: "inherit" });

for (const platform of ["ios", "android", "web"]) {
  const sourcePaths = readSourcePaths(platform);
  if (!sourcePaths.includes("/src/app/App.tsx")) {
    throw new Error(`The ${platform} source maps do not list /src/app/App.tsx`);
  }
  const developmentPaths = sourcePaths.filter((sourcePath) => DEVELOPMENT_SOURCE.test(sourcePath));
  if (developmentPaths.length > 0) {
    throw new Error(`The ${platform} bundle holds ${developmentPaths.join(", ")}`);
  }
  console.log(`${platform}: ${sourcePaths.length} modules, none from dev/ or test/`);
}
