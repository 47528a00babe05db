import type { Page } from "@playwright/test";

import { URLS } from "@/e2e/support/addresses";
import { createLinkCode, openCloudSync, submitLinkCode, turnSyncOn } from "@/e2e/support/cloudSync";
import { pressButton } from "@/e2e/support/openApp";
import type { ScreenStates } from "@/e2e/support/screenStates";

/** Turns sync on, links a tablet through the API, and returns the tablet's token. */
async function openWithTablet(page: Page) {
  await openCloudSync(page);
  await turnSyncOn(page);
  const data = { code: await createLinkCode(page), kind: "tablet" };
  const response = await page.request.post(`${URLS.api}/v1/link-codes/redeem`, { data });
  await page.getByText("Tablet", { exact: true }).waitFor();
  return (await response.json()).token;
}

export default {
  async off(page) {
    await openCloudSync(page);
    await page.getByText("Stays on this device").waitFor();
  },
  async code(page) {
    await openWithTablet(page);
    await createLinkCode(page);
  },
  async paused(page) {
    await page.route(`${URLS.api}/v1/records*`, (route) => route.abort());
    await openCloudSync(page);
    await page.getByRole("switch", { name: /^Sync is off/ }).click();
    await page.getByRole("button", { name: "Try now" }).waitFor();
  },
  async revoked(page) {
    const headers = { Authorization: `Bearer ${await openWithTablet(page)}` };
    await page.request.delete(`${URLS.api}/v1/cloud-copy`, { headers });
    await page.getByText("The cloud copy was deleted").waitFor();
  },
  async "unlink-confirmation"(page) {
    await openWithTablet(page);
    await pressButton(page, /^Unlink tablet/);
    await page.getByText("Unlink that tablet?").waitFor();
  },
  async "delete-confirmation"(page) {
    await openCloudSync(page);
    await turnSyncOn(page);
    await pressButton(page, "Delete the cloud copy");
    await page.getByText("Delete the cloud copy?").waitFor();
  },
  async "wrong-code"(page) {
    await openCloudSync(page);
    await pressButton(page, /^Enter a code/);
    await submitLinkCode(page, "K7QM-4TXA");
    await page.getByText("That code isn't right").waitFor();
  },
  async "join-confirmation"(page) {
    await openCloudSync(page);
    await turnSyncOn(page);
    const code = await createLinkCode(page);
    await pressButton(page, /^Enter a code/);
    await submitLinkCode(page, code);
    await page.getByRole("button", { name: "Link devices" }).waitFor();
  },
} satisfies ScreenStates;
