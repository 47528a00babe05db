import { execFileSync } from "node:child_process";

const outputDirectory = process.argv[2] ?? "dist";

execFileSync("npx", ["expo", "export", "-p", "web", "--output-dir", outputDirectory], {
  stdio: "inherit",
});
