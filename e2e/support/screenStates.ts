import { readdirSync } from "node:fs";
import { createRequire } from "node:module";
import path from "node:path";

import type { Page } from "@playwright/test";

/** Maps the name of each state to the steps that reach it and wait until it is visible. */
export type ScreenStates = Record<string, (page: Page) => Promise<unknown>>;

/** Returns the states of each file in e2e/screens, named `<file>-<state>`. */
export function loadScreenStates() {
  const directory = path.resolve("e2e/screens");
  const loadModule = createRequire(`${directory}/`);
  return readdirSync(directory).flatMap((fileName) => {
    const states: ScreenStates = loadModule(`./${fileName}`).default;
    const prefix = path.basename(fileName, ".ts");
    return Object.entries(states).map(([name, open]) => ({ name: `${prefix}-${name}`, open }));
  });
}

/**
 * Prepares a state for measurement or capture. It hides the dev panel's handle, which a release
 * does not have, and stops the idle animation, which blinks and keeps the main thread busy.
 */
export async function freezeScreen(page: Page) {
  await page.addStyleTag({ content: '[aria-label="Dev panel"] { display: none !important }' });
  await page.emulateMedia({ reducedMotion: "reduce" });
}
