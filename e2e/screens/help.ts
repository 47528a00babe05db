import type { Page } from "@playwright/test";

import { createSampleHistory, SAMPLE_SIZES } from "@/dev/sampleHistory";
import { openHelp, pickBackupFile } from "@/e2e/support/help";
import { openApp, pressButton } from "@/e2e/support/openApp";
import type { ScreenStates } from "@/e2e/support/screenStates";
import { serializeBackup } from "@/src/lib/backup/serializeBackup";
import { createLinkedState } from "@/test/backup";
import { createCat } from "@/test/fixtures";

const EXPORTED_AT = Date.parse("2027-01-04T12:00:00Z");
const BACKUP_TEXT = serializeBackup(
  {
    cat: createCat({ name: "Biscuit" }),
    patterns: [],
    letters: [],
    history: createSampleHistory(SAMPLE_SIZES.oneWeek, EXPORTED_AT),
  },
  EXPORTED_AT,
);

async function launchHelp(page: Page) {
  await openApp(page);
  await openHelp(page);
}

export default {
  async answer(page) {
    await launchHelp(page);
    await pressButton(page, "Why aren't calls arriving?");
  },
  async import(page) {
    await launchHelp(page);
    await pickBackupFile(page, BACKUP_TEXT);
    await page.getByText("Import this backup?").waitFor();
  },
  async "import-error"(page) {
    await launchHelp(page);
    await pickBackupFile(page, BACKUP_TEXT.slice(0, 500));
    await page.getByText("Nothing was imported").waitFor();
  },
  async erase(page) {
    await openApp(page, { state: createLinkedState() });
    await openHelp(page);
    await pressButton(page, "Erase everything");
    await page.getByText("Erase everything?").waitFor();
  },
  async privacy(page) {
    await launchHelp(page);
    await pressButton(page, /^Privacy/);
    await page.getByRole("heading", { name: "On this device" }).waitFor();
  },
} satisfies ScreenStates;
