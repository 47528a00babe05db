import type { NetworkService } from "@/src/services/networkService";

export function createNetworkService(): NetworkService {
  return {};
}
