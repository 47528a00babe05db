import { LONG_EXHALE } from "@/src/constants/patterns";
import { DEFAULT_CALL_SETTINGS } from "@/src/lib/records/callSettings";
import { type Entitlement, NO_ENTITLEMENT } from "@/src/lib/records/entitlement";
import { DEFAULT_PREFERENCES } from "@/src/lib/records/preferences";
import { purchasePlan } from "@/src/store/billing/thunks";
import {
  selectAppearance,
  selectCallSettings,
  selectPattern,
  selectWindDownSettings,
} from "@/src/store/selectors/effectiveSettings";
import type { RootState } from "@/src/store/types";
import { createTestStore, flushPromises } from "@/test/createTestStore";
import { createCat, createPattern, TEST_START_TIME } from "@/test/fixtures";
import { createOnboardedState } from "@/test/storedState";

const YEARLY: Entitlement = { plus: true, kind: "yearly", expiresAt: Date.parse("2028-01-11") };

function createCustomizedStore(entitlement: Entitlement) {
  const pattern = createPattern({ name: "Slow tide" });
  return createTestStore({
    state: createOnboardedState({
      entitlement,
      cat: createCat({ breed: "tuxedo", cushion: "plum", room: "winter" }),
      patterns: [pattern],
      paceTuning: { [LONG_EXHALE.id]: { baseExhale: 6, exhale: 8, changedAt: TEST_START_TIME } },
      callSettings: { ...DEFAULT_CALL_SETTINGS, adaptive: true },
      preferences: {
        ...DEFAULT_PREFERENCES,
        patternId: pattern.id,
        windDownMin: 12,
        ambientSound: "rain",
      },
    }),
  });
}

describe.each<[string, (state: RootState) => unknown, unknown, unknown]>([
  [
    "the appearance",
    selectAppearance,
    { breed: "ginger", cushion: "sage", room: "seaside" },
    { breed: "tuxedo", cushion: "plum", room: "winter" },
  ],
  ["the pattern", (state) => selectPattern(state).name, "Long exhale", "Slow tide"],
  ["the tuned exhale", (state) => selectPattern(state, LONG_EXHALE.id).exhale, 6, 8],
  ["adaptive timing", (state) => selectCallSettings(state).adaptive, false, true],
  ["the Wind down length", (state) => selectWindDownSettings(state).minutes, 5, 12],
  ["the ambient sound", (state) => selectWindDownSettings(state).ambientSound, null, "rain"],
])("%s", (_name, selectSetting, freeValue, plusValue) => {
  it("is the default on the free tier", async () => {
    const { store } = await createCustomizedStore(NO_ENTITLEMENT);

    expect(selectSetting(store.getState())).toEqual(freeValue);
  });

  it("is the stored value with Plus", async () => {
    const { store } = await createCustomizedStore(YEARLY);

    expect(selectSetting(store.getState())).toEqual(plusValue);
  });

  it("reverts on expiry and returns with a new purchase", async () => {
    const { store, services } = await createCustomizedStore(YEARLY);

    services.clock.setTime("2028-01-12");
    await flushPromises();
    expect(selectSetting(store.getState())).toEqual(freeValue);

    await store.dispatch(purchasePlan("lifetime"));
    expect(selectSetting(store.getState())).toEqual(plusValue);
  });
});

it("shows the default room out of season and keeps the winter room stored", async () => {
  const { store, services } = await createCustomizedStore(YEARLY);

  services.clock.setTime("2027-03-01T00:00:00+01:00");

  expect(selectAppearance(store.getState()).room).toBe("seaside");
  expect(store.getState().cat?.room).toBe("winter");
});

it("returns the same tuned pattern object while nothing relevant changes", async () => {
  const { store, services } = await createCustomizedStore(YEARLY);
  const pattern = selectPattern(store.getState(), LONG_EXHALE.id);

  selectPattern(store.getState());
  services.clock.advance(60_000);

  expect(selectPattern(store.getState(), LONG_EXHALE.id)).toBe(pattern);
});
