import { readFile } from "node:fs/promises";

import { expect, test } from "@playwright/test";

import { createSampleHistory } from "@/dev/sampleHistory";
import { createCat, TEST_START_TIME } from "@/test/fixtures";
import { createOnboardedState } from "@/test/storedState";

import { openHelp, pickBackupFile } from "./support/help";
import { openApp, openTab, pressButton } from "./support/openApp";

test("a downloaded backup restores the cat and the history in another browser", async ({
  page,
  browser,
}) => {
  const history = createSampleHistory({ sessionCount: 40, dayCount: 20 }, TEST_START_TIME);
  const state = createOnboardedState({ cat: createCat({ name: "Zoë 🐈", updatedAt: 1 }), history });
  await openApp(page, { entry: "desktop", state });
  await openHelp(page);
  const download = page.waitForEvent("download");
  await pressButton(page, /^Export a backup/);
  const content = await readFile(await (await download).path());

  const otherPage = await browser.newPage();
  await openApp(otherPage, { entry: "desktop" });
  await openHelp(otherPage);
  await pickBackupFile(otherPage, content);
  await pressButton(otherPage, "Import");
  await expect(otherPage.getByText("Backup imported. 40 sessions added.")).toBeVisible();
  await otherPage.reload();
  await openTab(otherPage, "Me");

  await expect(otherPage.getByRole("heading", { name: "Zoë 🐈" })).toBeVisible();
  await otherPage.close();
});

test("erasing leads to onboarding, also after a reload", async ({ page }) => {
  await openApp(page, { entry: "desktop" });
  await openHelp(page);

  await pressButton(page, "Erase everything");
  await pressButton(page, "Erase");
  await expect(page.getByText("Everything on this device is erased.")).toBeVisible();
  await page.reload();

  await expect(page.getByRole("textbox")).toHaveValue("");
});

test("pressing Enter twice on Erase everything erases nothing", async ({ page }) => {
  await openApp(page, { entry: "desktop" });
  await openHelp(page);

  await page.getByRole("button", { name: "Erase everything" }).press("Enter");
  await expect(page.getByRole("dialog").locator(":focus")).toBeVisible();
  await page.keyboard.press("Enter");

  await expect(page.getByText("Erase everything?")).toBeVisible();
});
