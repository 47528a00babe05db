import type { Page } from "@playwright/test";

import { openTab, pressButton } from "./openApp";

export async function openHelp(page: Page) {
  await openTab(page, "Me");
  await pressButton(page, "Help & privacy");
}

export async function pickBackupFile(page: Page, content: string | Buffer) {
  const fileChooser = page.waitForEvent("filechooser");
  await pressButton(page, /^Import a backup/);
  const file = { name: "backup.json", mimeType: "application/json", buffer: Buffer.from(content) };
  await (await fileChooser).setFiles(file);
}
