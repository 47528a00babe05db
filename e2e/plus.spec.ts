import { expect, test } from "@playwright/test";

import { openApp, openTab, pressButton, pressDevControls } from "./support/openApp";

test("a look bought with Plus survives a reload and an expiry", async ({ page }) => {
  await openApp(page);
  await openTab(page, "Me");
  await pressButton(page, /^Customize/);
  await page.getByRole("radio", { name: "Tuxedo" }).click();
  await pressButton(page, "Keep this look with Plus");
  await page.getByRole("radio", { name: /^Lifetime/ }).click();
  await pressButton(page, "Buy lifetime");
  await pressButton(page, "Done");
  await pressButton(page, "Back");

  await page.reload();
  await openTab(page, "Me");
  await expect(page.getByRole("button", { name: "Purrtide Plus, Lifetime" })).toBeVisible();

  await pressDevControls(page, "Expire Plus");
  await pressButton(page, /^Customize/);
  await expect(page.getByRole("radio", { name: "Tuxedo" })).toBeChecked();
  await expect(page.getByRole("button", { name: "Keep this look with Plus" })).toBeVisible();
});
