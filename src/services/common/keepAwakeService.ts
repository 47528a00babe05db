import type { KeepAwakeService } from "@/src/services/keepAwakeService";

export function createKeepAwakeService(): KeepAwakeService {
  return {};
}
