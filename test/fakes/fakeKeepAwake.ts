import type { KeepAwakeService } from "@/src/services/keepAwakeService";

export function createFakeKeepAwake(): KeepAwakeService {
  return {};
}
