import { act, screen } from "@testing-library/react-native";

import { createBackupText, createLinkedState } from "@/test/backup";
import { flushPromises, type TestStoreOptions } from "@/test/createTestStore";
import { createFakeLinks } from "@/test/fakes/fakeLinks";
import { createFakeReview } from "@/test/fakes/fakeReview";
import { createCat } from "@/test/fixtures";
import { pressControl } from "@/test/pressControl";
import { renderApp } from "@/test/renderApp";
import { createOnboardedState } from "@/test/storedState";

async function renderHelp(options?: TestStoreOptions) {
  const app = await renderApp(options);
  await pressControl("Me", "tab");
  await pressControl("Help & privacy");
  await screen.findByText("Your data");
  await act(flushPromises);
  return app;
}

describe("Help & privacy", () => {
  it("opens the store's review page", async () => {
    const review = createFakeReview("https://store.example/review");
    const { services } = await renderHelp({ services: { review } });

    await pressControl("Rate the app");

    expect(services.device.openedUrls).toEqual(["https://store.example/review"]);
  });

  it("has no rating row without a store page", async () => {
    await renderHelp();

    expect(screen.queryByText("Rate the app")).toBeNull();
  });

  it("preselects the local cat if it is older than the backup's", async () => {
    const state = createOnboardedState({ cat: createCat({ createdAt: 1 }) });
    const { services } = await renderHelp({ state });
    services.backupFile.setPickedFile(createBackupText());

    await pressControl(/^Import a backup/);

    expect(screen.getByRole("radio", { name: "Miso, On this device now" })).toBeChecked();
  });

  it("says what erasing does to the cloud copy, also while sync is off", async () => {
    await renderHelp({ state: createLinkedState() });

    await pressControl("Erase everything");

    expect(screen.getByText(/the cloud copy is deleted too/)).toBeOnTheScreen();
  });

  it("erases nothing if the confirmation is cancelled", async () => {
    const { store } = await renderHelp();

    await pressControl("Erase everything");
    await pressControl("Cancel");

    expect(store.getState().cat?.name).toBe("Miso");
  });
});

describe("Privacy, opened by a link before onboarding", () => {
  it("goes back to the first step", async () => {
    await renderApp({ state: {}, services: { links: createFakeLinks("purrtide://privacy") } });
    await screen.findByRole("heading", { name: "On this device" });

    await pressControl("Back");

    expect(screen.getByRole("heading", { name: "Someone moved in" })).toBeOnTheScreen();
  });
});
