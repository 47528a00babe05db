import "react-native-get-random-values";

import { v4 as createUuid } from "uuid";

import { createApiService } from "@/src/services/common/apiService";
import { createKeepAwakeService } from "@/src/services/common/keepAwakeService";
import { createLifecycleService } from "@/src/services/common/lifecycleService";
import type { Services } from "@/src/services/services";

import { createAudioService } from "./audioService";
import { createBackgroundTaskService } from "./backgroundTaskService";
import { createBackupFileService } from "./backupFileService";
import { createBillingService } from "./billingService";
import { createClockService } from "./clockService";
import { createDeviceService } from "./deviceService";
import { createFocusService } from "./focusService";
import { createHapticsService } from "./hapticsService";
import { createHealthService } from "./healthService";
import { createLinkService } from "./linkService";
import { createLiveActivityService } from "./liveActivityService";
import { createNetworkService } from "./networkService";
import { createPushService } from "./pushService";
import { createReviewService } from "./reviewService";
import { createStorageService } from "./storageService";
import { createTokenService } from "./tokenService";
import { createWidgetService } from "./widgetService";

/** `apiUrl` is the sync server's address, or `undefined` in a build without a server. */
export function createNativeServices(apiUrl: string | undefined): Services {
  return {
    api: createApiService(apiUrl),
    audio: createAudioService(),
    backgroundTask: createBackgroundTaskService(),
    backupFile: createBackupFileService(),
    billing: createBillingService(),
    clock: createClockService(),
    createId: () => createUuid(),
    device: createDeviceService(),
    focus: createFocusService(),
    haptics: createHapticsService(),
    health: createHealthService(),
    keepAwake: createKeepAwakeService(),
    lifecycle: createLifecycleService(),
    links: createLinkService(),
    liveActivity: createLiveActivityService(),
    network: createNetworkService(),
    push: createPushService(),
    review: createReviewService(),
    storage: createStorageService(),
    token: createTokenService(),
    widgets: createWidgetService(),
  };
}
