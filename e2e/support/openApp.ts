import type { Page } from "@playwright/test";

import type { StorageEntry } from "@/src/services/storageService";
import type { StoredState } from "@/src/store/persistence/storedState";
import { TEST_START_TIME } from "@/test/fixtures";
import { createOnboardedState, createStorageEntries } from "@/test/storedState";

import { URLS } from "./addresses";

export interface OpenAppOptions {
  /** `dev` has the fakes and the dev panel. `desktop` is the production export. */
  entry?: "dev" | "desktop";
  /** What storage holds at launch. It defaults to an onboarded user, and `{}` is a new install. */
  state?: StoredState;
  /** The time at launch, which then runs normally. `null` keeps the real clock. */
  time?: string | number | null;
}

/** Writes `entries` to the IndexedDB store of the web StorageService. */
export async function seedStorage(page: Page, origin: string, entries: StorageEntry[]) {
  const blankUrl = `${origin}/blank`;
  await page.route(blankUrl, (route) => route.fulfill({ contentType: "text/html", body: "" }));
  await page.goto(blankUrl);
  await page.unroute(blankUrl);
  await page.evaluate(
    (storageEntries) =>
      new Promise((resolve) => {
        const request = indexedDB.open("purrtide");
        request.onupgradeneeded = () => request.result.createObjectStore("state");
        request.onsuccess = () => {
          const transaction = request.result.transaction("state", "readwrite");
          for (const [key, value] of storageEntries)
            transaction.objectStore("state").put(value, key);
          transaction.oncomplete = () => resolve(null);
        };
      }),
    entries,
  );
}

export async function openApp(page: Page, options: OpenAppOptions = {}) {
  const { entry = "dev", state = createOnboardedState(), time = TEST_START_TIME } = options;
  if (time !== null) await page.clock.install({ time });
  await seedStorage(page, URLS[entry], createStorageEntries(state));
  await page.goto(URLS[entry]);
}

export function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole("button", { name, exact: true }).click();
}

export function openTab(page: Page, name: "Home" | "Calls" | "Journey" | "Me") {
  return page.getByRole("tab", { name, exact: true }).click();
}

/** Opens the dev panel, presses each named control, and leaves the panel closed. */
export async function pressDevControls(page: Page, ...names: string[]) {
  await pressButton(page, "Dev panel");
  for (const name of names) await pressButton(page, name);
  const closeButton = page.getByRole("button", { name: "Close panel" });
  if (await closeButton.isVisible()) await closeButton.click();
}
