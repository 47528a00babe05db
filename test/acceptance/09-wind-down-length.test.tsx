import { fireEvent, screen } from "@testing-library/react-native";

import { pressControl } from "@/test/pressControl";
import { renderApp } from "@/test/renderApp";
import { createOnboardedState, LIFETIME_ENTITLEMENT } from "@/test/storedState";

it("acceptance check 9: with Plus, the Wind down slider accepts 3 to 15 only", async () => {
  const state = createOnboardedState({ entitlement: LIFETIME_ENTITLEMENT });
  const { store } = await renderApp({ state });
  await pressControl(/^Wind down/);
  const slider = await screen.findByLabelText("Length");

  const storedMinutes = [2, 3, 8, 15, 16].map((minutes) => {
    fireEvent(slider, "valueChange", minutes);
    return store.getState().preferences.windDownMin;
  });

  expect(slider.props).toMatchObject({ minimumValue: 3, maximumValue: 15, step: 1 });
  expect(storedMinutes).toEqual([3, 3, 8, 15, 15]);
  expect(screen.getByText("15 min")).toBeOnTheScreen();
});
