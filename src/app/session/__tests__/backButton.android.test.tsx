import { act, screen } from "@testing-library/react-native";
import { DeviceEventEmitter } from "react-native";

import { playSeconds, renderAppInSession } from "@/test/renderSession";
import { getSavedSessions } from "@/test/session";

it("ends the session and releases everything on Android's back button", async () => {
  const { store, services } = await renderAppInSession();
  playSeconds(services, 13);

  await act(async () => DeviceEventEmitter.emit("hardwareBackPress"));

  expect(screen.queryByRole("button", { name: "End" })).toBeNull();
  expect(getSavedSessions(store)).toMatchObject([{ completed: false, durationSec: 11 }]);
  expect(services.audio.getOpenPlayers()).toEqual([]);
  expect(services.audio.getTrackPlayer()?.lockScreenMetadata).toBeNull();
  expect(services.keepAwake.isActive()).toBe(false);
});
