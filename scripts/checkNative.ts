// Generates both native projects in a temporary directory and asserts on them. It needs no SDK.
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { createAndroidChecks } from "./native/androidChecks";
import type { Checks } from "./native/check";
import { createIosChecks } from "./native/iosChecks";
import { runPrebuild } from "./native/prebuild";
import { createSyntaxChecks } from "./native/syntaxChecks";

function runChecks(groupName: string, checks: Checks): void {
  for (const [description, runCheck] of Object.entries(checks)) {
    try {
      runCheck();
      console.log(`ok    ${groupName}: ${description}`);
    } catch (error) {
      console.error(`FAIL  ${groupName}: ${description}\n${String(error)}`);
      process.exitCode = 1;
    }
  }
}

const projectDirectory = mkdtempSync(path.join(tmpdir(), "purrtide-prebuild-"));
try {
  runPrebuild(path.resolve(__dirname, ".."), projectDirectory);
  runChecks("Android", createAndroidChecks(projectDirectory));
  runChecks("iOS", createIosChecks(projectDirectory));
  runChecks("Syntax", createSyntaxChecks(projectDirectory));
} finally {
  rmSync(projectDirectory, { recursive: true, force: true });
}
