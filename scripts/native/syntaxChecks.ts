import assert from "node:assert/strict";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import type { Checks } from "./check";
import { findSyntaxErrorLines } from "./syntaxErrors";

/** The generated projects contain the files of plugins/ios and plugins/android. */
const SOURCE_DIRECTORIES = ["modules", "ios", "android"];

export function createSyntaxChecks(projectDirectory: string): Checks {
  const checks: Checks = {};
  for (const directory of SOURCE_DIRECTORIES) {
    const root = path.join(projectDirectory, directory);
    const fileNames = readdirSync(root, { recursive: true, encoding: "utf8" });
    for (const fileName of fileNames.filter((name) => /\.(swift|kt)$/.test(name))) {
      checks[`${directory}/${fileName}`] = () => {
        const source = readFileSync(path.join(root, fileName), "utf8");
        const lines = findSyntaxErrorLines(source, fileName.endsWith(".kt") ? "kotlin" : "swift");
        assert.ok(lines.length === 0, `Syntax errors at lines ${lines.join(", ")}.`);
      };
    }
  }
  return checks;
}
