import { DEFAULT_PREFERENCES } from "@/src/lib/records/preferences";
import { selectCustomPatterns } from "@/src/store/patterns/selectors";
import { deletePattern, savePattern } from "@/src/store/patterns/thunks";
import { selectPatternsById } from "@/src/store/selectors/common";
import { selectPattern } from "@/src/store/selectors/effectiveSettings";
import { createTestStore, flushPromises } from "@/test/createTestStore";
import { createPattern, TEST_START_TIME } from "@/test/fixtures";
import { createOnboardedState, LIFETIME_ENTITLEMENT } from "@/test/storedState";

const VALUES = { name: " Low  tide ", inhale: 3, hold: 0, exhale: 9, hold2: 2 };
const SLOW_TIDE = createPattern({ name: "Slow tide" });

function createPlusStore() {
  return createTestStore({
    state: createOnboardedState({
      entitlement: LIFETIME_ENTITLEMENT,
      patterns: [SLOW_TIDE],
      preferences: { ...DEFAULT_PREFERENCES, patternId: SLOW_TIDE.id },
    }),
  });
}

it("selects a new pattern, with its name normalized", async () => {
  const { store } = await createPlusStore();

  store.dispatch(savePattern(VALUES));

  expect(selectPattern(store.getState())).toMatchObject({ name: "Low tide", exhale: 9 });
});

it("edits a pattern in place with a later updatedAt", async () => {
  const { store } = await createPlusStore();

  store.dispatch(savePattern({ ...VALUES, name: "Slow tide" }, SLOW_TIDE.id));

  expect(store.getState().patterns).toMatchObject([
    { id: SLOW_TIDE.id, exhale: 9, updatedAt: TEST_START_TIME + 1 },
  ]);
});

it.each(["slow TIDE", "Box breathing"])("refuses the name %j, which is in use", async (name) => {
  const { store } = await createPlusStore();

  expect(store.dispatch(savePattern({ ...VALUES, name }))).toBe("nameTaken");
});

it("saves nothing on the free tier", async () => {
  const { store } = await createTestStore();

  expect(store.dispatch(savePattern(VALUES))).toBe("requiresPlus");
  expect(store.getState().patterns).toEqual([]);
});

it("keeps a pattern listed and unchanged after Plus has expired", async () => {
  const { store, services } = await createPlusStore();
  services.billing.expire();
  await flushPromises();

  expect(store.dispatch(savePattern(VALUES, SLOW_TIDE.id))).toBe("requiresPlus");
  expect(selectCustomPatterns(store.getState())).toEqual([SLOW_TIDE]);
});

it("falls back to the default pattern when the selected one is deleted", async () => {
  const { store } = await createPlusStore();

  store.dispatch(deletePattern(SLOW_TIDE.id));

  expect(selectPattern(store.getState()).name).toBe("Long exhale");
});

it("keeps a deleted pattern's name for the history", async () => {
  const { store } = await createPlusStore();

  store.dispatch(deletePattern(SLOW_TIDE.id));

  expect(selectCustomPatterns(store.getState())).toEqual([]);
  expect(selectPatternsById(store.getState()).get(SLOW_TIDE.id)?.name).toBe("Slow tide");
});
