import type { Page } from "@playwright/test";

import { openApp, pressButton } from "@/e2e/support/openApp";
import type { ScreenStates } from "@/e2e/support/screenStates";
import { exposeTrack, seekTrack } from "@/e2e/support/track";
import { DEFAULT_PREFERENCES } from "@/src/lib/records/preferences";
import type { StoredState } from "@/src/store/persistence/storedState";
import { createActiveSession } from "@/test/activeSession";
import { TEST_START_TIME } from "@/test/fixtures";
import { createOnboardedState, LIFETIME_ENTITLEMENT } from "@/test/storedState";

async function openSetUp(page: Page, state?: StoredState) {
  await exposeTrack(page);
  await openApp(page, { state: createOnboardedState(state) });
  await pressButton(page, /^Wind down/);
  await page.getByRole("button", { name: "Begin" }).waitFor();
}

export default {
  free: (page) => openSetUp(page),
  plus: (page) =>
    openSetUp(page, {
      entitlement: LIFETIME_ENTITLEMENT,
      preferences: {
        ...DEFAULT_PREFERENCES,
        windDownMin: 8,
        ambientSound: "rain",
        windDownPurr: true,
      },
    }),
  async paused(page) {
    await openSetUp(page);
    await pressButton(page, "Begin");
    await seekTrack(page, 5);
    await pressButton(page, "Pause");
    await page.getByText("Paused").waitFor();
  },
  async dimmed(page) {
    await openSetUp(page);
    await pressButton(page, "Begin");
    await seekTrack(page, 64);
    await page.clock.fastForward(8000);
    await page.getByText("Tap for controls").waitFor();
  },
  async "good-night"(page) {
    const activeSession = createActiveSession({
      kind: "windDown",
      position: 32,
      completedAt: TEST_START_TIME,
    });
    await openApp(page, { state: createOnboardedState({ activeSession }) });
    await page.getByText("Good night").waitFor();
  },
} satisfies ScreenStates;
