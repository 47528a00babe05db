import assert from "node:assert/strict";
import { readFileSync } from "node:fs";

/** Checks by description. Each throws when the generated project violates it. */
export type Checks = Record<string, () => void>;

function removeWhitespace(text: string): string {
  return text.replace(/\s+/g, "");
}

/** Asserts that the file contains every fragment, ignoring whitespace. */
export function assertFileContains(filePath: string, ...fragments: string[]): void {
  const contents = removeWhitespace(readFileSync(filePath, "utf8"));
  for (const fragment of fragments) {
    assert.ok(contents.includes(removeWhitespace(fragment)), `${filePath} lacks: ${fragment}`);
  }
}

export function assertFilesEqual(actualPath: string, expectedPath: string): void {
  const isEqual = readFileSync(actualPath).equals(readFileSync(expectedPath));
  assert.ok(isEqual, `${actualPath} differs from ${expectedPath}.`);
}

/** Returns the first capture group of each match of `pattern` in the file, sorted. */
export function findCaptures(filePath: string, pattern: RegExp): string[] {
  const matches = readFileSync(filePath, "utf8").matchAll(pattern);
  return Array.from(matches, (match) => match[1] ?? "").sort();
}
