import { act, fireEvent, screen } from "@testing-library/react-native";
import { AccessibilityInfo, DeviceEventEmitter } from "react-native";

import { catSaved } from "@/src/store/slices/catSlice";
import { flushPromises } from "@/test/createTestStore";
import { createCat } from "@/test/fixtures";
import { openPermissionStep, submitCatName } from "@/test/onboardingSteps";
import { pressControl } from "@/test/pressControl";
import { renderApp } from "@/test/renderApp";

function renderNewInstall() {
  return renderApp({ state: {} });
}

describe("the name step", () => {
  it.each([
    ["   ", "Please enter a name."],
    ["A name of 21 letters.", "Keep it to 20 characters or fewer."],
  ])("refuses %j with an inline error", async (catName, expectedError) => {
    await renderNewInstall();

    await submitCatName(catName);

    expect(screen.getByRole("alert")).toHaveTextContent(expectedError);
  });

  it("announces the error to a screen reader", async () => {
    await renderNewInstall();
    const announce = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

    await submitCatName("");

    expect(announce.mock.calls).toEqual([["Please enter a name."]]);
  });

  it("keeps the name after Back", async () => {
    await renderNewInstall();
    await submitCatName("Miso");

    await pressControl("Back");

    expect(screen.getByLabelText("Cat's name")).toHaveDisplayValue("Miso");
  });

  it("leaves Continue as the only button while the keyboard is visible", async () => {
    await renderNewInstall();
    const endCoordinates = { screenX: 0, screenY: 500, width: 390, height: 344 };

    await act(async () => DeviceEventEmitter.emit("keyboardWillShow", { endCoordinates }));

    expect(screen.getByRole("button")).toHaveAccessibleName("Continue");
  });

  it("continues at the hours step on return from linking a device", async () => {
    const { store } = await renderNewInstall();
    await pressControl("I already have a cat");

    act(() => void store.dispatch(catSaved(createCat({ name: "Tofu" }))));
    await pressControl("Back");

    expect(screen.getByText("When may Tofu call?")).toBeOnTheScreen();
  });

  it("keeps a linked cat unchanged when onboarding resumes after a restart", async () => {
    const linkedCat = createCat({ name: "Tofu" });
    const { store } = await renderApp({ state: { cat: linkedCat } });

    await pressControl("Continue");
    await pressControl("Not now");

    expect(store.getState().cat).toEqual(linkedCat);
  });
});

describe("the hours step", () => {
  it("stores a schedule that was edited before going back", async () => {
    const { store } = await renderNewInstall();
    await submitCatName("Miso");
    await pressControl("Increase calls a day");
    await pressControl("Back");

    await openPermissionStep("Miso");
    await pressControl("Not now");

    expect(store.getState().callSettings.perDay).toBe(5);
  });

  it("does not continue without a weekday", async () => {
    await renderNewInstall();
    await submitCatName("Miso");

    for (const name of ["Monday", "Tuesday", "Wednesday", "Thursday", "Friday"]) {
      fireEvent.press(screen.getByRole("checkbox", { name }));
      await act(flushPromises);
    }

    expect(screen.getByRole("button", { name: "Continue" })).toBeDisabled();
  });
});

describe("the permission step", () => {
  it("requests no permission for Not now", async () => {
    const { services } = await renderNewInstall();
    services.push.setPermission("undetermined");
    await openPermissionStep("Miso");

    await pressControl("Not now");

    expect(await services.push.getPermission()).toBe("undetermined");
  });

  it("turns statistics off", async () => {
    const { store } = await renderNewInstall();
    await openPermissionStep("Miso");

    fireEvent.press(screen.getByRole("switch", { name: /^Anonymous statistics/ }));
    await pressControl("Not now");

    expect(store.getState().preferences.analytics).toBe(false);
  });
});
