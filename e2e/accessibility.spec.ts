import { AxeBuilder } from "@axe-core/playwright";
import { expect, type Page, test } from "@playwright/test";

import { TOUCH_TARGET } from "@/src/ui/styles/layout";

import { findSmallTargets } from "./support/layoutChecks";
import { freezeScreen, loadScreenStates } from "./support/screenStates";

const TRANSITION_DELAY_MS = 350;
const THEME_DELAY_MS = 100;

/** The rules that match elements of this app and whose impact is always minor or moderate. */
const MINOR_RULES = [
  "aria-allowed-role",
  "aria-deprecated-role",
  "empty-heading",
  "heading-order",
  "image-redundant-alt",
  "landmark-one-main",
  "landmark-unique",
  "page-has-heading-one",
  "presentation-role-conflict",
  "region",
];

function createAxe(page: Page) {
  return new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ["violations"] });
}

async function findSeriousViolations(axe: AxeBuilder) {
  const { violations } = await axe.analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
}

// Opening a state costs more than checking it, so one test holds all the checks of a state.
for (const { name, open } of loadScreenStates()) {
  test(`${name} has 48-point targets and no serious axe violation`, async ({ page }) => {
    await open(page);
    await freezeScreen(page);
    await page.waitForTimeout(TRANSITION_DELAY_MS);

    expect(await page.evaluate(findSmallTargets, TOUCH_TARGET)).toEqual([]);
    expect(await findSeriousViolations(createAxe(page).disableRules(MINOR_RULES))).toEqual([]);

    await page.emulateMedia({ colorScheme: "dark" });
    await page.waitForTimeout(THEME_DELAY_MS);
    expect(await findSeriousViolations(createAxe(page).withRules("color-contrast"))).toEqual([]);
  });
}
