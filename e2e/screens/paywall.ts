import type { Page } from "@playwright/test";

import { openApp, openTab, pressButton, pressDevControls } from "@/e2e/support/openApp";
import type { ScreenStates } from "@/e2e/support/screenStates";

async function openFromMe(page: Page) {
  await openTab(page, "Me");
  await pressButton(page, /^Purrtide Plus/);
}

async function openPaywall(page: Page, ...devControls: string[]) {
  await openApp(page);
  await pressDevControls(page, ...devControls);
  await openFromMe(page);
}

export default {
  async trial(page) {
    await openPaywall(page);
    await page.getByRole("button", { name: "Start free trial" }).waitFor();
  },
  async loading(page) {
    await openPaywall(page, "Store unresponsive");
    await page.getByRole("button", { name: "Asking the store" }).waitFor();
  },
  async unreachable(page) {
    await openPaywall(page, "Store offline");
    await page.getByRole("button", { name: "Try again" }).waitFor();
  },
  async pending(page) {
    await openPaywall(page, "Trial not eligible", "Purchases pending");
    await pressButton(page, "Subscribe");
    await page.getByText("Waiting for the store").waitFor();
  },
  async cancelled(page) {
    await openPaywall(page, "Purchases cancelled");
    await pressButton(page, "Start free trial");
    await page.getByRole("alert").waitFor();
  },
  async "nothing-to-restore"(page) {
    await openPaywall(page);
    await pressButton(page, "Restore");
    await page.getByRole("alert").waitFor();
  },
  async "already-plus"(page) {
    await openPaywall(page, "Grant yearly");
    await page.getByRole("button", { name: "Done" }).waitFor();
  },
  async success(page) {
    await openPaywall(page);
    await pressButton(page, "Start free trial");
    await page.getByText("Welcome to Plus").waitFor();
  },
  async "no-store"(page) {
    await openApp(page, { entry: "desktop" });
    await openFromMe(page);
    await page.getByText("Plus isn't available in the browser").waitFor();
  },
  async terms(page) {
    await openPaywall(page);
    await pressButton(page, "Terms");
    await page.getByText("When Plus ends").waitFor();
  },
} satisfies ScreenStates;
