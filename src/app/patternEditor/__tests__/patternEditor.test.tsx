import { screen, userEvent } from "@testing-library/react-native";

import { type Entitlement, NO_ENTITLEMENT } from "@/src/lib/records/entitlement";
import { selectActiveSession } from "@/src/store/session/selectors";
import { createPattern } from "@/test/fixtures";
import { pressControl } from "@/test/pressControl";
import { renderApp } from "@/test/renderApp";
import { createOnboardedState, LIFETIME_ENTITLEMENT } from "@/test/storedState";

async function openEditor(buttonName: string, entitlement: Entitlement = LIFETIME_ENTITLEMENT) {
  const patterns = [createPattern({ name: "Slow tide", inhale: 2, hold: 0, exhale: 10, hold2: 1 })];
  const { store } = await renderApp({ state: createOnboardedState({ entitlement, patterns }) });
  await pressControl("Me", "tab");
  await pressControl(/^Breathing/);
  await pressControl(buttonName);
  await screen.findByLabelText("Pattern name");
  return store;
}

it("creates a pattern and shows it selected on Breathing", async () => {
  await openEditor("New pattern");

  await userEvent.paste(screen.getByLabelText("Pattern name"), "Low tide");
  await pressControl("Increase breathe out");
  await pressControl("Save pattern");

  expect(await screen.findByRole("radio", { name: /^Low tide.*out 7/i })).toBeChecked();
});

it("refuses an empty name beside the field", async () => {
  await openEditor("New pattern");

  await pressControl("Save pattern");

  expect(await screen.findByText("Please enter a name.")).toBeOnTheScreen();
});

it("disables the steppers at their limits", async () => {
  await openEditor("Edit Slow tide");

  expect(screen.getByRole("button", { name: "Decrease breathe in" })).toBeDisabled();
  expect(screen.getByRole("button", { name: "Decrease hold" })).toBeDisabled();
  expect(screen.getByRole("button", { name: "Increase breathe out" })).toBeDisabled();
});

it("tries the unsaved durations, on the free tier too", async () => {
  const store = await openEditor("Edit Slow tide", NO_ENTITLEMENT);

  await pressControl("Increase hold");
  await pressControl("Try it");

  expect(selectActiveSession(store.getState())?.plan.durations).toEqual({
    inhale: 2,
    hold: 1,
    exhale: 10,
    hold2: 1,
  });
});

it("returns to the unsaved form after a trial", async () => {
  await openEditor("New pattern");
  await userEvent.paste(screen.getByLabelText("Pattern name"), "Low tide");

  await pressControl("Try it");
  await pressControl("End");

  expect(await screen.findByLabelText("Pattern name")).toHaveDisplayValue("Low tide");
});

it("keeps the typed name when the user answers Keep editing", async () => {
  await openEditor("New pattern");
  await userEvent.paste(screen.getByLabelText("Pattern name"), "Low tide");

  await pressControl("Back");
  await pressControl("Keep editing");

  expect(screen.getByLabelText("Pattern name")).toHaveDisplayValue("Low tide");
});

it("leaves the pattern unchanged when the user answers Discard", async () => {
  await openEditor("Edit Slow tide");
  await pressControl("Increase hold");

  await pressControl("Back");
  await pressControl("Discard");

  expect(await screen.findByRole("radio", { name: /^Slow tide.*out 10/i })).toBeOnTheScreen();
});

it("keeps the form through the Paywall on the free tier", async () => {
  await openEditor("New pattern", NO_ENTITLEMENT);
  await userEvent.paste(screen.getByLabelText("Pattern name"), "Low tide");

  await pressControl("Save with Plus");
  await pressControl("Start free trial");
  await pressControl("Done");
  await pressControl("Save pattern");

  expect(await screen.findByRole("radio", { name: /^Low tide/ })).toBeChecked();
});

it("deletes a pattern after a confirmation", async () => {
  await openEditor("Edit Slow tide");

  await pressControl("Delete pattern");
  await pressControl("Delete");

  await screen.findByRole("button", { name: /^New pattern/ });
  expect(screen.queryByRole("radio", { name: /^Slow tide/ })).toBeNull();
});
