import { AxeBuilder } from "@axe-core/playwright";
import { expect, type Page, test } from "@playwright/test";

import { loadScreenStates } from "./support/screenStates";

const TRANSITION_DELAY_MS = 400;

async function findSeriousViolations(page: Page) {
  await page.waitForTimeout(TRANSITION_DELAY_MS);
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
}

for (const { name, open } of loadScreenStates()) {
  test(`${name} has no serious axe violation`, async ({ page }) => {
    await open(page);
    expect(await findSeriousViolations(page)).toEqual([]);

    await page.emulateMedia({ colorScheme: "dark" });
    expect(await findSeriousViolations(page)).toEqual([]);
  });
}
