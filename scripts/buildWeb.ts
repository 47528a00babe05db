/** Exports the desktop entry to the directory in the first argument, or to dist/. */
import { execFileSync } from "node:child_process";

import { buildServiceWorker } from "./buildServiceWorker";

const outputDirectory = process.argv[2] ?? "dist";

execFileSync("npx", ["expo", "export", "--platform", "web", "--output-dir", outputDirectory], {
  stdio: "inherit",
});
void buildServiceWorker(outputDirectory);
