import { act, fireEvent, screen } from "@testing-library/react-native";

import { DEFAULT_CALL_SETTINGS } from "@/src/lib/records/callSettings";
import { updateCat } from "@/src/store/cat/thunks";
import { flushPromises } from "@/test/createTestStore";
import { renderApp } from "@/test/renderApp";
import { launchLinkedDevice } from "@/test/syncDevices";

it("acceptance check 12: a rename reaches the other device, and call settings stay apart", async () => {
  const phone = await renderApp();
  fireEvent.press(await screen.findByRole("tab", { name: "Me" }));
  fireEvent.press(await screen.findByRole("button", { name: "Cloud sync, Off" }));
  fireEvent.press(await screen.findByRole("switch", { name: /^Sync is off/ }));
  await screen.findByRole("switch", { name: "Sync is on, Up to date at 08:00" });
  fireEvent.press(screen.getByRole("button", { name: "Back" }));
  const callSettings = { ...DEFAULT_CALL_SETTINGS, perDay: 7 };
  const tablet = await act(() => launchLinkedDevice(phone, { callSettings }));

  tablet.store.dispatch(updateCat({ name: "Tofu" }));
  await act(flushPromises);

  expect(screen.getByRole("heading", { name: "Tofu" })).toBeOnTheScreen();
  expect([phone, tablet].map(({ store }) => store.getState().callSettings.perDay)).toEqual([4, 7]);
});
