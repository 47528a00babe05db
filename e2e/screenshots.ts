/** Captures each screen state to build/screenshots. SIZES, such as `phone,desktop`, narrows it. */
import { test } from "@playwright/test";

import { freezeScreen, loadScreenStates } from "./support/screenStates";

const VIEWPORTS = {
  phone: { width: 390, height: 844 },
  small: { width: 320, height: 568 },
  tablet: { width: 820, height: 1180 },
  desktop: { width: 1280, height: 800 },
};
const LAYOUT_DELAY_MS = 400;

const sizeNames = process.env.SIZES?.split(",") ?? Object.keys(VIEWPORTS);

for (const { name, open } of loadScreenStates()) {
  test(name, async ({ page }) => {
    await open(page);
    await freezeScreen(page);
    for (const sizeName of sizeNames) {
      await page.setViewportSize(VIEWPORTS[sizeName]);
      for (const colorScheme of ["light", "dark"] as const) {
        await page.emulateMedia({ colorScheme });
        await page.waitForTimeout(LAYOUT_DELAY_MS);
        await page.screenshot({
          path: `build/screenshots/${name}.${sizeName}.${colorScheme}.png`,
        });
      }
    }
  });
}
