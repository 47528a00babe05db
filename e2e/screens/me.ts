import type { Page } from "@playwright/test";

import {
  openApp,
  type OpenAppOptions,
  openTab,
  pressButton,
  pressDevControls,
} from "@/e2e/support/openApp";
import type { ScreenStates } from "@/e2e/support/screenStates";
import { DEFAULT_PREFERENCES } from "@/src/lib/records/preferences";
import { createCat } from "@/test/fixtures";
import { createOnboardedState, LIFETIME_ENTITLEMENT } from "@/test/storedState";

async function openMe(page: Page, options?: OpenAppOptions) {
  await openApp(page, options);
  await openTab(page, "Me");
  await page.getByRole("switch", { name: /^Save mindful minutes/ }).waitFor();
}

export default {
  free: (page) =>
    openMe(page, { state: createOnboardedState({ cat: createCat({ purrAfterBreath: true }) }) }),
  "plus-long-name": (page) =>
    openMe(page, {
      state: createOnboardedState({
        cat: createCat({
          name: "Sir Wellington Mumbo",
          breed: "tuxedo",
          room: "library",
          createdAt: Date.parse("2026-09-20T12:00:00Z"),
        }),
        entitlement: LIFETIME_ENTITLEMENT,
        preferences: { ...DEFAULT_PREFERENCES, healthSync: true },
      }),
    }),
  async "rename-error"(page) {
    await openMe(page);
    await pressButton(page, "Rename Miso");
    await page.getByRole("textbox", { name: "Cat's name" }).fill("");
    await pressButton(page, "Save name");
    await page.getByText("Please enter a name.").waitFor();
  },
  async "health-denied"(page) {
    await openMe(page);
    await pressDevControls(page, "Health denied");
    await page.getByRole("switch", { name: /^Save mindful minutes/ }).click();
    await page.getByText(/^Saving is off/).waitFor();
  },
} satisfies ScreenStates;
