import type { NetworkService } from "@/src/services/networkService";

export function createFakeNetwork(): NetworkService {
  return {};
}
