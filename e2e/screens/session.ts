import type { Page } from "@playwright/test";

import { openApp, pressButton } from "@/e2e/support/openApp";
import type { ScreenStates } from "@/e2e/support/screenStates";
import { exposeTrack, seekTrack } from "@/e2e/support/track";
import { createActiveSession } from "@/test/activeSession";
import { TEST_START_TIME } from "@/test/fixtures";
import { createOnboardedState } from "@/test/storedState";

async function openSessionAt(page: Page, buttonName: string, position: number) {
  await exposeTrack(page);
  await openApp(page);
  await pressButton(page, buttonName);
  await seekTrack(page, position);
}

export default {
  async inhale(page) {
    await openSessionAt(page, "Three breaths", 14.2);
    await page.getByText("Breathe in").waitFor();
  },
  async "quick-paused"(page) {
    await openSessionAt(page, "Before a call", 7);
    await pressButton(page, "Pause");
    await page.getByText("Paused").waitFor();
  },
  async "sound-off"(page) {
    await page.route("**/*.wav", (route) => route.abort());
    await openApp(page);
    await pressButton(page, "Three breaths");
    await page.getByText("Sound is off").waitFor();
  },
  async feeling(page) {
    const activeSession = createActiveSession({ position: 32, completedAt: TEST_START_TIME });
    await openApp(page, { state: createOnboardedState({ activeSession }) });
    await page.getByRole("button", { name: "Softer" }).waitFor();
  },
} satisfies ScreenStates;
