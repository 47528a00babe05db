import type { Page } from "@playwright/test";

import { openApp, type OpenAppOptions, openTab, pressButton } from "./openApp";

export async function openCloudSync(page: Page, options?: OpenAppOptions) {
  await openApp(page, options);
  await openTab(page, "Me");
  await pressButton(page, /^Cloud sync/);
}

export async function turnSyncOn(page: Page) {
  await page.getByRole("switch", { name: /^Sync is off/ }).click();
  await page.getByRole("switch", { name: /^Sync is on, Up to date/ }).waitFor();
}

export async function createLinkCode(page: Page) {
  await pressButton(page, "Link another device");
  return page.getByRole("heading", { name: /^Code / }).innerText();
}

export async function submitLinkCode(page: Page, code: string) {
  await page.getByRole("textbox", { name: "Link code" }).fill(code);
  await pressButton(page, "Link this device");
}
