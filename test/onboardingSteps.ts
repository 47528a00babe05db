import { fireEvent, screen } from "@testing-library/react-native";

import { pressControl } from "./pressControl";

/** Completes the first step of onboarding. */
export async function submitCatName(catName: string) {
  fireEvent.changeText(screen.getByLabelText("Cat's name"), catName);
  await pressControl("Continue");
}

/** Completes the first two steps of onboarding, with the default schedule. */
export async function openPermissionStep(catName: string) {
  await submitCatName(catName);
  await pressControl("Continue");
}
