import type { ClockService } from "@/src/services/clockService";
import type { PushService } from "@/src/services/pushService";

export function createFakePush(_clock: ClockService): PushService {
  return {};
}
