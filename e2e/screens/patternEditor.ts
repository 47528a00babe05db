import type { Page } from "@playwright/test";

import { openApp, openTab, pressButton } from "@/e2e/support/openApp";
import type { ScreenStates } from "@/e2e/support/screenStates";
import { LONG_EXHALE } from "@/src/constants/patterns";
import type { StoredState } from "@/src/store/persistence/storedState";
import { createPattern } from "@/test/fixtures";
import { createOnboardedState, LIFETIME_ENTITLEMENT } from "@/test/storedState";

const PLUS_STATE: StoredState = {
  entitlement: LIFETIME_ENTITLEMENT,
  patterns: [createPattern()],
  paceTuning: { [LONG_EXHALE.id]: { baseExhale: 6, exhale: 7, changedAt: 0 } },
};

async function openBreathing(page: Page, state: StoredState) {
  await openApp(page, { state: createOnboardedState(state) });
  await openTab(page, "Me");
  await pressButton(page, /^Breathing/);
}

export default {
  async "list-with-tuned-pace"(page) {
    await openBreathing(page, PLUS_STATE);
    await page.getByRole("button", { name: "Reset Long exhale" }).scrollIntoViewIfNeeded();
  },
  async edit(page) {
    await openBreathing(page, PLUS_STATE);
    await pressButton(page, "Edit Slow tide");
    await page.getByText("Three breaths take 42 s").waitFor();
  },
  async "free-name-error"(page) {
    await openBreathing(page, {});
    await pressButton(page, /^New pattern/);
    await pressButton(page, "Save with Plus");
    await page.getByText("Please enter a name.").waitFor();
  },
} satisfies ScreenStates;
