import { act, screen } from "@testing-library/react-native";

import { flushStorage } from "@/src/store/persistence/thunks";
import { sessionSaved } from "@/src/store/slices/historySlice";
import { createFakeStorage } from "@/test/fakes/fakeStorage";
import { createSession } from "@/test/fixtures";
import { pressControl } from "@/test/pressControl";
import { renderApp } from "@/test/renderApp";
import { createOnboardedState, createStorageEntries } from "@/test/storedState";

it("opens Home after Retry when the first read failed", async () => {
  const storage = createFakeStorage(createStorageEntries(createOnboardedState()));
  jest.spyOn(storage, "readEntries").mockRejectedValueOnce(new Error("I/O error"));
  await renderApp({ services: { storage } });
  expect(screen.getByText("Purrtide can't open your history")).toBeOnTheScreen();

  await pressControl("Retry");

  expect(await screen.findByRole("tab", { name: "Home" })).toBeSelected();
});

it("tells the user when a write fails", async () => {
  const { store, services } = await renderApp();
  jest.spyOn(services.storage, "writeEntries").mockRejectedValue(new Error("Disk full"));

  await act(async () => {
    store.dispatch(sessionSaved(createSession()));
    await store.dispatch(flushStorage());
  });

  expect(screen.getByText("Not saved yet")).toBeOnTheScreen();
});
