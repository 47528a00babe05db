import { act, screen } from "@testing-library/react-native";
import { DeviceEventEmitter } from "react-native";

import { submitCatName } from "@/test/onboardingSteps";
import { renderApp } from "@/test/renderApp";

it("returns to the typed name with the Android back button", async () => {
  await renderApp({ state: {} });
  await submitCatName("Miso");

  await act(async () => DeviceEventEmitter.emit("hardwareBackPress"));

  expect(screen.getByLabelText("Cat's name")).toHaveDisplayValue("Miso");
});
