/** Exports the entries that the browser tests open. An argument, `dev` or `desktop`, selects one. */
import { execFileSync } from "node:child_process";
import path from "node:path";

import { EXPORT_DIRECTORIES, URLS } from "./support/addresses";

const options = {
  stdio: "inherit",
  env: { ...process.env, EXPO_PUBLIC_API_URL: URLS.api },
};
const entryName = process.argv[2];

if (entryName !== "desktop") {
  const outputDirectory = path.resolve(EXPORT_DIRECTORIES.dev);
  execFileSync("npx", ["expo", "export", "-p", "web", "--output-dir", outputDirectory], {
    ...options,
    cwd: "dev",
  });
}
if (entryName !== "dev") {
  execFileSync("npx", ["tsx", "scripts/buildWeb.ts", EXPORT_DIRECTORIES.desktop], options);
}
