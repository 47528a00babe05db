import { DAY_MS } from "@/src/constants/time";
import { LINK_SOURCES } from "@/src/constants/links";
import { BOX_BREATHING } from "@/src/constants/patterns";
import { completeOnboarding } from "@/src/store/cat/thunks";
import type { AppStore } from "@/src/store/createStore";
import { selectActiveSession } from "@/src/store/session/selectors";
import { preferencesChanged } from "@/src/store/slices/preferencesSlice";
import { createTestStore, flushPromises, type TestServices } from "@/test/createTestStore";
import { createFakeLinks } from "@/test/fakes/fakeLinks";
import { TEST_START_TIME } from "@/test/fixtures";
import { createOnboardedState } from "@/test/storedState";

const WIDGET_LINK = "purrtide://start?session=three-breaths&source=widget";
const WIND_DOWN_LINK = "purrtide://start?session=wind-down&source=voice";

async function openLink(services: TestServices, url: string) {
  services.links.openLink(url);
  await flushPromises();
}

function getSession(store: AppStore) {
  return selectActiveSession(store.getState());
}

describe("a start link", () => {
  it.each([
    ["three-breaths", "threeBreaths", null],
    ["before-a-call", "quick", "beforeCall"],
    ["cant-sleep", "quick", "cantSleep"],
    ["screen-break", "quick", "screenBreak"],
    ["between-tasks", "quick", "betweenTasks"],
    ["wind-down", "windDown", null],
  ])("starts %s", async (name, kind, quickPreset) => {
    const { store, services } = await createTestStore();

    await openLink(services, `purrtide://start?session=${name}`);

    expect(getSession(store)).toMatchObject({ kind, quickPreset });
  });

  it("uses the quick session's pattern", async () => {
    const { store, services } = await createTestStore();

    await openLink(services, "purrtide://start?session=before-a-call");

    expect(getSession(store)?.patternId).toBe(BOX_BREATHING.id);
  });

  it.each(LINK_SOURCES)("saves %s as the session's source", async (source) => {
    const { store, services } = await createTestStore();
    await openLink(services, `purrtide://start?source=${source}`);

    services.audio.advancePlayback(35_000);

    expect(store.getState().history.map(({ session }) => session.source)).toEqual([source]);
  });

  it("starts its session on a cold start", async () => {
    const links = createFakeLinks(WIDGET_LINK);

    const { store } = await createTestStore({ services: { links } });

    expect(getSession(store)).toMatchObject({ kind: "threeBreaths", source: "widget" });
  });

  it("replaces a session that a killed process left", async () => {
    const { services } = await createTestStore({
      services: { links: createFakeLinks(WIND_DOWN_LINK) },
    });
    services.audio.advancePlayback(15_000);
    await flushPromises();

    const { store } = await createTestStore({
      services: { storage: services.storage, links: createFakeLinks(WIDGET_LINK) },
    });

    expect(getSession(store)?.source).toBe("widget");
  });

  it("starts nothing during onboarding", async () => {
    const { store, services } = await createTestStore({ state: {} });

    await openLink(services, WIDGET_LINK);

    expect(getSession(store)).toBeNull();
  });

  it("starts the latest link's session when onboarding completes", async () => {
    const { store, services } = await createTestStore({ state: {} });
    await openLink(services, WIDGET_LINK);
    await openLink(services, WIND_DOWN_LINK);

    store.dispatch(completeOnboarding("Miso", {}));
    await flushPromises();

    expect(getSession(store)?.kind).toBe("windDown");
  });

  it("leaves a running session alone", async () => {
    const { store, services } = await createTestStore();
    await openLink(services, WIND_DOWN_LINK);

    await openLink(services, WIDGET_LINK);

    expect(getSession(store)?.kind).toBe("windDown");
  });

  it("is not replayed after the session that blocked it", async () => {
    const { store, services } = await createTestStore();
    await openLink(services, WIDGET_LINK);
    await openLink(services, WIND_DOWN_LINK);

    services.audio.advancePlayback(35_000);
    services.lifecycle.setForeground(true);
    await flushPromises();

    expect(getSession(store)).toBeNull();
  });

  it("starts a session when the same foreground finishes the previous one", async () => {
    const { store, services } = await createTestStore();
    await openLink(services, WIDGET_LINK);
    services.lifecycle.setForeground(false);
    services.clock.advance(90_000, { areTimersFrozen: true });

    services.links.openLink(WIND_DOWN_LINK);
    services.lifecycle.setForeground(true);
    await flushPromises();

    expect(getSession(store)?.kind).toBe("windDown");
  });

  it("gives a free user the free Wind down whatever it asks for", async () => {
    const { store, services } = await createTestStore();
    store.dispatch(preferencesChanged({ windDownMin: 15, ambientSound: "rain" }));

    await openLink(services, `${WIND_DOWN_LINK}&plus=true&minutes=15&ambientSound=rain`);

    expect(getSession(store)).toMatchObject({ ambientSound: null, plan: { breathCount: 30 } });
  });

  it("gives the free Wind down when Plus expired while the app was suspended", async () => {
    const { store, services } = await createTestStore({
      state: createOnboardedState({
        entitlement: { plus: true, kind: "yearly", expiresAt: TEST_START_TIME + DAY_MS },
      }),
    });
    store.dispatch(preferencesChanged({ windDownMin: 15 }));
    services.clock.advance(2 * DAY_MS, { areTimersFrozen: true });

    await openLink(services, WIND_DOWN_LINK);

    expect(getSession(store)?.plan.breathCount).toBe(30);
  });
});
