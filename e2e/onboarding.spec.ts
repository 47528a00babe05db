import { expect, test } from "@playwright/test";

import { openApp, pressButton } from "./support/openApp";

test("acceptance check 1: after onboarding, Home shows the cat's name and 4 calls for today", async ({
  page,
}) => {
  await openApp(page, { state: {} });

  await page.getByRole("textbox", { name: "Cat's name" }).fill("Biscuit");
  await page.keyboard.press("Enter");
  await page.getByRole("heading", { name: "When may Biscuit call?" }).waitFor();
  await pressButton(page, "Continue");
  await pressButton(page, "Let Biscuit call");

  await expect(page.getByText("Biscuit saved you the sunny spot.")).toBeVisible();
  await expect(page.getByText("4 today")).toBeVisible();
  await expect(page.getByText(/^\d\d:\d\d$/)).toHaveCount(4);
});
