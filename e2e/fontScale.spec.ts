import { expect, test } from "@playwright/test";

import { emulateFontScale } from "./support/fontScale";
import { findClippedWords, findUnreachableControls } from "./support/layoutChecks";
import { freezeScreen, loadScreenStates } from "./support/screenStates";

const LAYOUT_DELAY_MS = 300;

/** The fullest state of each main screen. */
const STATE_NAMES = [
  "onboarding-name",
  "onboarding-hours-error-long-name",
  "onboarding-permission-long-name",
  "home-customized-twelve-calls",
  "session-quick-paused",
  "session-feeling",
  "windDown-plus",
  "calls-every-state",
  "journey-plus",
  "letter-short",
  "me-plus-long-name",
  "patternEditor-list-with-tuned-pace",
  "patternEditor-edit",
  "customize-free-preview",
  "paywall-trial",
  "cloudSync-code",
  "help-erase",
];

// The smallest phone, and a locale with the longer 12-hour times.
test.use({ viewport: { width: 320, height: 568 }, locale: "en-US" });

const states = loadScreenStates();

for (const name of STATE_NAMES) {
  const state = states.find((candidate) => candidate.name === name);
  if (!state) throw new Error(`e2e/screens has no state named "${name}".`);

  test(`at font scale 2.0, ${name} clips no text and hides no action`, async ({ page }) => {
    await emulateFontScale(page, 2);
    await state.open(page);
    await freezeScreen(page);
    await page.waitForTimeout(LAYOUT_DELAY_MS);

    expect(await page.evaluate(findClippedWords)).toEqual([]);
    expect(await page.evaluate(findUnreachableControls)).toEqual([]);
  });
}
