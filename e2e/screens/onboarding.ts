import type { Page } from "@playwright/test";

import { openApp, pressButton } from "@/e2e/support/openApp";
import type { ScreenStates } from "@/e2e/support/screenStates";

async function openNameStep(page: Page, catName: string, time?: string) {
  await openApp(page, { state: {}, time });
  await page.getByRole("textbox", { name: "Cat's name" }).fill(catName);
}

async function openHoursStep(page: Page, catName: string) {
  await openNameStep(page, catName);
  await pressButton(page, "Continue");
  await page.getByText("You can change this any time.").waitFor();
}

async function openPermissionStep(page: Page, catName: string) {
  await openHoursStep(page, catName);
  await pressButton(page, "Continue");
  await page.getByText("A purr, not a ping").waitFor();
}

export default {
  name: (page) => openNameStep(page, "Miso"),
  async "name-error-night"(page) {
    await openNameStep(page, "", "2027-01-11T21:40:00+01:00");
    await pressButton(page, "Continue");
    await page.getByText("Please enter a name.").waitFor();
  },
  hours: (page) => openHoursStep(page, "Miso"),
  async "hours-error-long-name"(page) {
    await openHoursStep(page, "Wolfgang Marshmallow");
    for (const name of ["Monday", "Tuesday", "Wednesday", "Thursday", "Friday"]) {
      await page.getByRole("checkbox", { name }).click();
    }
    await page.getByRole("alert").waitFor();
  },
  permission: (page) => openPermissionStep(page, "Miso"),
  "permission-long-name": (page) => openPermissionStep(page, "Wolfgang Marshmallow"),
} satisfies ScreenStates;
