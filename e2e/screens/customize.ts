import type { Page } from "@playwright/test";

import { openApp, type OpenAppOptions, openTab, pressButton } from "@/e2e/support/openApp";
import type { ScreenStates } from "@/e2e/support/screenStates";
import { createOnboardedState, LIFETIME_ENTITLEMENT } from "@/test/storedState";

const PLUS_STATE = createOnboardedState({ entitlement: LIFETIME_ENTITLEMENT });

async function chooseOptions(page: Page, options: OpenAppOptions, names: string[]) {
  await openApp(page, options);
  await openTab(page, "Me");
  await pressButton(page, /^Customize/);
  for (const name of names) await page.getByRole("radio", { name }).click();
}

export default {
  plus: (page) => chooseOptions(page, { state: PLUS_STATE }, ["Tuxedo", "Mustard", "Greenhouse"]),
  "free-preview": (page) => chooseOptions(page, {}, ["Calico", "Plum", "Library"]),
  "winter-out-of-season": (page) =>
    chooseOptions(page, { state: PLUS_STATE, time: "2027-07-01T21:00:00+02:00" }, ["Winter"]),
} satisfies ScreenStates;
