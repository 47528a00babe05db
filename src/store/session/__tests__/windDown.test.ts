import { FOUR_SEVEN_EIGHT } from "@/src/constants/patterns";
import { type Entitlement, NO_ENTITLEMENT } from "@/src/lib/records/entitlement";
import type { Preferences } from "@/src/lib/records/preferences";
import { toggleSessionPause } from "@/src/store/session/controls";
import { leaveSession } from "@/src/store/session/finishSession";
import { TEST_START_TIME } from "@/test/fixtures";
import {
  createStateWithPreferences,
  createStoreInSession,
  getSavedSessions,
  WIND_DOWN,
} from "@/test/session";
import { LIFETIME_ENTITLEMENT } from "@/test/storedState";

const EXPIRED_ENTITLEMENT: Entitlement = {
  plus: true,
  kind: "yearly",
  expiresAt: TEST_START_TIME - 1,
};

function createStoreInWindDown(
  preferences: Partial<Preferences>,
  entitlement = LIFETIME_ENTITLEMENT,
) {
  const state = createStateWithPreferences(preferences, { entitlement });
  return createStoreInSession(WIND_DOWN, { state });
}

describe("Wind down", () => {
  it("stops every sound and saves 300 seconds when locked from 5 s to 500 s", async () => {
    const { store, services, audio } = await createStoreInWindDown({ ambientSound: "rain" });
    audio.advancePlayback(5000);

    services.lifecycle.setForeground(false);
    audio.advancePlayback(495_000);

    expect(audio.getOpenPlayers()).toEqual([]);
    expect(getSavedSessions(store)).toMatchObject([{ kind: "windDown", durationSec: 300 }]);
  });

  it("ends after exhale 16 of 4-7-8, at 304 seconds", async () => {
    const { store, audio } = await createStoreInWindDown({ patternId: FOUR_SEVEN_EIGHT.id });

    audio.advancePlayback(305_750);
    expect(getSavedSessions(store)).toEqual([]);
    audio.advancePlayback(250);

    expect(getSavedSessions(store)).toMatchObject([{ completed: true, durationSec: 304 }]);
  });

  it("pauses the ambient sound with the track", async () => {
    const { store, audio } = await createStoreInWindDown({ ambientSound: "rain" });
    audio.advancePlayback(5000);

    store.dispatch(toggleSessionPause());

    expect(audio.getAudibleSources()).toEqual([]);
  });

  it("lets the screen sleep while the purr fades out", async () => {
    const { services, audio } = await createStoreInWindDown({ windDownPurr: true });

    audio.advancePlayback(330_000);

    expect(audio.getAudibleSources()).toEqual(["track"]);
    expect(services.keepAwake.isActive()).toBe(false);
  });

  it("releases every player when the purr's fade-out is interrupted", async () => {
    const { audio } = await createStoreInWindDown({ windDownPurr: true });
    audio.advancePlayback(330_000);

    audio.startPhoneCall();

    expect(audio.getOpenPlayers()).toEqual([]);
  });

  it("starts the ambient sound at volume 0", async () => {
    const { audio } = await createStoreInWindDown({ ambientSound: "rain" });

    expect(audio.getAudibleSources()).toEqual(["track"]);
  });

  it("stops the purr's fade-out on Done", async () => {
    const { store, audio } = await createStoreInWindDown({ windDownPurr: true });
    audio.advancePlayback(330_000);

    store.dispatch(leaveSession());

    expect(audio.getOpenPlayers()).toEqual([]);
  });
});

describe.each([
  ["free", NO_ENTITLEMENT, { durationSec: 300, sources: ["track"], purrFadeOutSeconds: 0 }],
  [
    "Plus",
    LIFETIME_ENTITLEMENT,
    { durationSec: 180, sources: ["track", "rain"], purrFadeOutSeconds: 60 },
  ],
  ["expired", EXPIRED_ENTITLEMENT, { durationSec: 300, sources: ["track"], purrFadeOutSeconds: 0 }],
])("Wind down, %s, with 3 minutes, rain and the purr stored", (_tier, entitlement, expected) => {
  const preferences = { windDownMin: 3, ambientSound: "rain", windDownPurr: true } as const;

  it(`lasts ${expected.durationSec} seconds`, async () => {
    const { store, audio } = await createStoreInWindDown(preferences, entitlement);

    audio.advancePlayback(310_000);

    expect(getSavedSessions(store)).toMatchObject([{ durationSec: expected.durationSec }]);
  });

  it(`plays ${expected.sources.join(" and ")}`, async () => {
    const { audio } = await createStoreInWindDown(preferences, entitlement);

    audio.advancePlayback(5000);

    expect(audio.getAudibleSources()).toEqual(expected.sources);
  });

  it(`purrs along and fades out for ${expected.purrFadeOutSeconds} seconds`, async () => {
    const { audio } = await createStoreInWindDown(preferences, entitlement);

    expect(audio.renderedPlans).toMatchObject([
      { purrAfterBreath: true, purrFadeOutSeconds: expected.purrFadeOutSeconds },
    ]);
  });
});
