import type { Services } from "@/src/services/services";

import { createDevClock, type DevClock } from "./devClock";
import { createFakeBilling, readCachedEntitlement } from "./fakeBilling";
import { createFakeHealth } from "./fakeHealth";
import { createFakePush } from "./fakePush";
import { getApiUrl } from "./getApiUrl";
import { createPlatformServices } from "./platform";

export interface DevServices extends Services {
  billing: ReturnType<typeof createFakeBilling>;
  clock: DevClock;
  health: ReturnType<typeof createFakeHealth>;
  push: ReturnType<typeof createFakePush>;
}

/** The platform's real services, with fake push, billing and health and a movable clock. */
export function createDevServices(): DevServices {
  const services = createPlatformServices(getApiUrl());
  const clock = createDevClock(services.clock);
  return {
    ...services,
    billing: createFakeBilling(clock, readCachedEntitlement(services.storage)),
    clock,
    health: createFakeHealth(),
    push: createFakePush(clock),
  };
}
