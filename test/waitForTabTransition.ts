import { setTimeout } from "node:timers/promises";

import { act } from "@testing-library/react-native";

/** The mocked native animation ends after 16 ms, and `BottomTabView` sets its state 32 ms later. */
const TIMER_DELAYS_MS = [16, 32];

/** Keeps the tab navigator's late update, after it mounts or changes its tab, inside `act`. */
export async function waitForTabTransition() {
  await act(async () => {
    for (const delayMs of TIMER_DELAYS_MS) await setTimeout(delayMs);
  });
}
