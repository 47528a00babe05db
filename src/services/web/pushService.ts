import type { PushService } from "@/src/services/pushService";

export function createPushService(): PushService {
  return {};
}
