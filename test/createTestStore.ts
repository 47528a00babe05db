import { randomUUID } from "node:crypto";
import { setImmediate } from "node:timers/promises";

import { createFakeBilling } from "@/dev/fakeBilling";
import { createFakeHealth } from "@/dev/fakeHealth";
import { createFakePush } from "@/dev/fakePush";
import { createStore } from "@/src/store/createStore";
import type { StoredState } from "@/src/store/persistence/storedState";
import { loadStorage } from "@/src/store/persistence/thunks";

import { createFakeApi } from "./fakes/fakeApi";
import { createFakeAudio } from "./fakes/fakeAudio";
import { createFakeBackgroundTask } from "./fakes/fakeBackgroundTask";
import { createFakeBackupFile } from "./fakes/fakeBackupFile";
import { createFakeClock } from "./fakes/fakeClock";
import { createFakeDevice } from "./fakes/fakeDevice";
import { createFakeFocus } from "./fakes/fakeFocus";
import { createFakeHaptics } from "./fakes/fakeHaptics";
import { createFakeKeepAwake } from "./fakes/fakeKeepAwake";
import { createFakeLifecycle } from "./fakes/fakeLifecycle";
import { createFakeLinks } from "./fakes/fakeLinks";
import { createFakeLiveActivity } from "./fakes/fakeLiveActivity";
import { createFakeNetwork } from "./fakes/fakeNetwork";
import { createFakeReview } from "./fakes/fakeReview";
import { createFakeStorage } from "./fakes/fakeStorage";
import { createFakeToken } from "./fakes/fakeToken";
import { createFakeWidgets } from "./fakes/fakeWidgets";
import { createOnboardedState, createStorageEntries } from "./storedState";

function createFakeServices(state: StoredState, clock = createFakeClock()) {
  return {
    api: createFakeApi(),
    audio: createFakeAudio(clock),
    backgroundTask: createFakeBackgroundTask(),
    backupFile: createFakeBackupFile(),
    billing: createFakeBilling(clock, state.entitlement),
    clock,
    createId: () => randomUUID(),
    device: createFakeDevice(),
    focus: createFakeFocus(),
    haptics: createFakeHaptics(),
    health: createFakeHealth(),
    keepAwake: createFakeKeepAwake(),
    lifecycle: createFakeLifecycle(),
    links: createFakeLinks(),
    liveActivity: createFakeLiveActivity(),
    network: createFakeNetwork(),
    push: createFakePush(clock),
    review: createFakeReview(),
    storage: createFakeStorage(createStorageEntries(state)),
    token: createFakeToken(),
    widgets: createFakeWidgets(),
  };
}

export type TestServices = ReturnType<typeof createFakeServices>;

export interface TestStoreOptions {
  /** What storage holds at launch. It defaults to an onboarded user, and `{}` is a new install. */
  state?: StoredState;
  /** Replaces single fakes. Pass an earlier store's `storage` to test a restart. */
  services?: Partial<TestServices>;
}

export function createTestServices({ state = createOnboardedState(), services }: TestStoreOptions) {
  return { ...createFakeServices(state, services?.clock), ...services };
}

/** Waits until each promise chain that involves no timer has run. */
export function flushPromises() {
  return setImmediate();
}

/** Launches the store, without a user interface, and waits for its start-up work. */
export async function createTestStore(options: TestStoreOptions = {}) {
  const services = createTestServices(options);
  const store = createStore(services);
  await store.dispatch(loadStorage());
  await flushPromises();
  return { store, services };
}

export type TestApp = Awaited<ReturnType<typeof createTestStore>>;
