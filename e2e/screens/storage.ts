import type { Page } from "@playwright/test";

import { URLS } from "@/e2e/support/addresses";
import { openApp, seedStorage } from "@/e2e/support/openApp";
import type { ScreenStates } from "@/e2e/support/screenStates";

async function openWithStoredVersion(page: Page, version: string) {
  await seedStorage(page, URLS.dev, [["version", version]]);
  await page.goto(URLS.dev);
  await page.getByRole("button", { name: "Retry" }).waitFor();
}

export default {
  unreadable: (page) => openWithStoredVersion(page, "{"),
  "newer-version": (page) => openWithStoredVersion(page, "99"),
  async "other-window"(page) {
    const firstWindow = await page.context().newPage();
    await openApp(firstWindow);
    await firstWindow.getByRole("tab", { name: "Home" }).waitFor();
    await page.goto(URLS.dev);
    await page.getByRole("button", { name: "Use this window" }).waitFor();
  },
  async "write-failed"(page) {
    await page.addInitScript(() => {
      if (location.pathname === "/blank") return;
      IDBObjectStore.prototype.put = () => {
        throw new DOMException("The quota is exceeded", "QuotaExceededError");
      };
    });
    await openApp(page);
    await page.getByText("Not saved yet").waitFor();
  },
} satisfies ScreenStates;
