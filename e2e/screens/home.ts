import type { Page } from "@playwright/test";

import { openApp, type OpenAppOptions, pressDevControls } from "@/e2e/support/openApp";
import type { ScreenStates } from "@/e2e/support/screenStates";
import { DEFAULT_CALL_SETTINGS } from "@/src/lib/records/callSettings";
import { createCat } from "@/test/fixtures";
import { createOnboardedState, LIFETIME_ENTITLEMENT } from "@/test/storedState";

async function openHome(page: Page, options: OpenAppOptions) {
  await openApp(page, options);
  await page.getByRole("button", { name: "Screen break" }).waitFor();
}

export default {
  day: (page) => openHome(page, { time: "2027-01-20T10:45:00+01:00" }),
  async "night-permission-denied"(page) {
    await openHome(page, { time: "2027-01-11T21:40:00+01:00" });
    await pressDevControls(page, "Deny permission");
    await page.getByText("Miso can't call you").waitFor();
  },
  weekend: (page) => openHome(page, { time: "2027-01-16T14:00:00+01:00" }),
  "customized-twelve-calls": (page) =>
    openHome(page, {
      state: createOnboardedState({
        cat: createCat({
          name: "Wolfgang Marshmallow",
          breed: "tuxedo",
          cushion: "mustard",
          room: "greenhouse",
        }),
        callSettings: { ...DEFAULT_CALL_SETTINGS, perDay: 12 },
        entitlement: LIFETIME_ENTITLEMENT,
      }),
    }),
} satisfies ScreenStates;
