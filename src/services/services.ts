import type { ApiService } from "./apiService";
import type { AudioService } from "./audioService";
import type { BackgroundTaskService } from "./backgroundTaskService";
import type { BackupFileService } from "./backupFileService";
import type { BillingService } from "./billingService";
import type { ClockService } from "./clockService";
import type { DeviceService } from "./deviceService";
import type { FocusService } from "./focusService";
import type { HapticsService } from "./hapticsService";
import type { HealthService } from "./healthService";
import type { KeepAwakeService } from "./keepAwakeService";
import type { LifecycleService } from "./lifecycleService";
import type { LinkService } from "./linkService";
import type { LiveActivityService } from "./liveActivityService";
import type { NetworkService } from "./networkService";
import type { PushService } from "./pushService";
import type { ReviewService } from "./reviewService";
import type { StorageService } from "./storageService";
import type { TokenService } from "./tokenService";
import type { WidgetService } from "./widgetService";

/** Everything outside the JavaScript runtime. An entry builds it and passes it to `createStore`. */
export interface Services {
  api: ApiService;
  audio: AudioService;
  backgroundTask: BackgroundTaskService;
  backupFile: BackupFileService;
  billing: BillingService;
  clock: ClockService;
  createId: () => string;
  device: DeviceService;
  focus: FocusService;
  haptics: HapticsService;
  health: HealthService;
  keepAwake: KeepAwakeService;
  lifecycle: LifecycleService;
  links: LinkService;
  liveActivity: LiveActivityService;
  network: NetworkService;
  push: PushService;
  review: ReviewService;
  storage: StorageService;
  token: TokenService;
  widgets: WidgetService;
}
