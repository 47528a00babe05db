import { act, screen } from "@testing-library/react-native";

import { DEFAULT_CALL_SETTINGS } from "@/src/lib/records/callSettings";
import { updateCat } from "@/src/store/cat/thunks";
import { flushPromises } from "@/test/createTestStore";
import { pressControl } from "@/test/pressControl";
import { renderApp } from "@/test/renderApp";
import { launchLinkedDevice } from "@/test/syncDevices";

it("acceptance check 12: a rename reaches the other device, and call settings stay apart", async () => {
  const phone = await renderApp();
  await pressControl("Me", "tab");
  await pressControl("Cloud sync, Off");
  await pressControl(/^Sync is off/, "switch");
  await screen.findByRole("switch", { name: "Sync is on, Up to date at 08:00" });
  await pressControl("Back");
  const callSettings = { ...DEFAULT_CALL_SETTINGS, perDay: 7 };
  const tablet = await act(() => launchLinkedDevice(phone, { callSettings }));

  tablet.store.dispatch(updateCat({ name: "Tofu" }));
  await act(flushPromises);

  expect(screen.getByRole("heading", { name: "Tofu" })).toBeOnTheScreen();
  expect([phone, tablet].map(({ store }) => store.getState().callSettings.perDay)).toEqual([4, 7]);
});
