import type { NetworkService } from "@/src/services/networkService";

/** NetInfo's web module ignores the `online` event in browsers that have `navigator.connection`. */
export function createNetworkService(): NetworkService {
  return {
    isOnline: async () => navigator.onLine,
    onReconnect: (listener) => window.addEventListener("online", () => listener()),
  };
}
