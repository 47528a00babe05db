import { openApp, openTab, pressButton } from "@/e2e/support/openApp";
import type { ScreenStates } from "@/e2e/support/screenStates";

export default {
  async free(page) {
    await openApp(page);
    await openTab(page, "Me");
    await pressButton(page, /^Breathing/);
    await page.getByRole("radio", { name: "Box breathing" }).waitFor();
  },
} satisfies ScreenStates;
