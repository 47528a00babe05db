import { createStore, del, get, set } from "idb-keyval";

import type { TokenService } from "@/src/services/tokenService";

export function createTokenService(): TokenService {
  const objectStore = createStore("purrtide-sync", "tokens");
  return {
    readToken: async (deviceId) => (await get<string>(deviceId, objectStore)) ?? null,
    writeToken: (deviceId, token) => set(deviceId, token, objectStore),
    removeToken: (deviceId) => del(deviceId, objectStore),
  };
}
