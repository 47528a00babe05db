import { act, screen } from "@testing-library/react-native";

import { fireNextCall } from "@/test/calls";
import { flushPromises } from "@/test/createTestStore";
import { createFakeDevice } from "@/test/fakes/fakeDevice";
import { openCalls } from "@/test/openCalls";
import { pressControl } from "@/test/pressControl";
import { createAnsweredCall, createCallState } from "@/test/storedCalls";
import { LIFETIME_ENTITLEMENT } from "@/test/storedState";

it("gives each weekday its full name and checked state", async () => {
  await openCalls();

  const weekdays = screen
    .getAllByRole("checkbox")
    .map(({ props }) => [props.accessibilityLabel, props.accessibilityState.checked]);

  expect(weekdays).toEqual([
    ["Monday", true],
    ["Tuesday", true],
    ["Wednesday", true],
    ["Thursday", true],
    ["Friday", true],
    ["Saturday", false],
    ["Sunday", false],
  ]);
});

it("picks an hour and then a minute", async () => {
  const { store } = await openCalls();

  await pressControl("Start time, 09:00");
  await pressControl("08:00", "radio");
  await pressControl("45 minutes past", "radio");
  await pressControl("Set to 08:45");

  expect(store.getState().callSettings.startMinute).toBe(525);
});

it("picks an afternoon time on a 12-hour clock", async () => {
  const getLocale = () => ({ languageTag: "en-US", uses24HourClock: false });
  const { store } = await openCalls({ services: { device: createFakeDevice({ getLocale }) } });

  await pressControl(/Start time, 9:00\sAM/);
  await pressControl("PM", "radio");
  await pressControl(/^12:00\sPM/, "radio");
  await pressControl("30 minutes past", "radio");
  await pressControl(/Set to 12:30\sPM/);

  expect(store.getState().callSettings.startMinute).toBe(750);
});

it("shows the count that fits and keeps the saved schedule", async () => {
  const { store } = await openCalls({ state: createCallState({ perDay: 3, endMinute: 600 }) });

  await pressControl("Increase calls a day");

  expect(screen.getByText(/only 3 calls fit/)).toBeOnTheScreen();
  expect(store.getState().callSettings.perDay).toBe(3);
});

it("snoozes a delivered call and removes its notification", async () => {
  const app = await openCalls();
  await act(() => fireNextCall(app));

  await pressControl("Snooze 10 min");

  expect(screen.getByLabelText("09:58, Snoozed")).toBeOnTheScreen();
  expect(app.services.push.getDisplayed()).toEqual([]);
});

it("says until when calls are set", async () => {
  await openCalls();

  expect(screen.getByText(/Ready until Monday,? 1 February/)).toBeOnTheScreen();
});

it("opens the settings for what delays calls", async () => {
  const { services } = await openCalls();
  services.push.setIssues(["inexactAlarms"]);
  act(() => services.lifecycle.setForeground(true));
  await act(flushPromises);

  await pressControl(/Calls may be up to an hour late/);

  expect(services.push.openedSettings).toEqual(["inexactAlarms"]);
});

it("sends a test call with the chosen sound", async () => {
  const { services } = await openCalls();
  await pressControl("Short meow", "radio");

  await pressControl("Send a test call");

  expect(services.push.getDisplayed()).toMatchObject([{ title: "Miso", sound: "shortMeow" }]);
});

describe("adaptive timing", () => {
  it("opens the Paywall for a free user and stays off", async () => {
    const { store } = await openCalls();

    await pressControl(/Adaptive timing/, "switch");

    expect(await screen.findByRole("button", { name: /Restore/ })).toBeOnTheScreen();
    expect(store.getState().callSettings.adaptive).toBe(false);
  });

  it("shows the reason on a moved call with Plus", async () => {
    const calls = [createAnsweredCall("2027-01-08T10:40+01:00")];
    await openCalls({ state: createCallState({}, calls, { entitlement: LIFETIME_ENTITLEMENT }) });

    await pressControl(/Adaptive timing/, "switch");

    expect(
      screen.getByLabelText("10:37, In 3 h, You usually answer around 10:40"),
    ).toBeOnTheScreen();
  });
});
