import { act, fireEvent, screen } from "@testing-library/react-native";

import { flushPromises } from "./createTestStore";
import { waitForTabTransition } from "./waitForTabTransition";

/** Presses inside an awaited `act`, which a lazily loaded screen needs in order to appear. */
export async function pressControl(name: string | RegExp, role = "button") {
  const control = await screen.findByRole(role, { name });
  await act(async () => {
    fireEvent.press(control);
    await flushPromises();
  });
  await waitForTabTransition();
}
