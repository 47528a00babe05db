import { act, fireEvent, screen } from "@testing-library/react-native";

import { flushPromises } from "./createTestStore";

export async function pressButton(name: string | RegExp) {
  const button = await screen.findByRole("button", { name });
  await act(async () => {
    fireEvent.press(button);
    await flushPromises();
  });
}

/** Completes the first step of onboarding. */
export async function submitCatName(catName: string) {
  fireEvent.changeText(screen.getByLabelText("Cat's name"), catName);
  await pressButton("Continue");
}

/** Completes the first two steps of onboarding, with the default schedule. */
export async function openPermissionStep(catName: string) {
  await submitCatName(catName);
  await pressButton("Continue");
}
