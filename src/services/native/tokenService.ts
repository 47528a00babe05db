import {
  AFTER_FIRST_UNLOCK,
  deleteItemAsync,
  getItemAsync,
  type SecureStoreOptions,
  setItemAsync,
} from "expo-secure-store";

import type { TokenService } from "@/src/services/tokenService";

const KEY_PREFIX = "sync-token.";

/** A session that ends while the phone is locked is uploaded at once. */
const OPTIONS: SecureStoreOptions = { keychainAccessible: AFTER_FIRST_UNLOCK };

export function createTokenService(): TokenService {
  return {
    readToken: (deviceId) => getItemAsync(KEY_PREFIX + deviceId, OPTIONS),
    writeToken: (deviceId, token) => setItemAsync(KEY_PREFIX + deviceId, token, OPTIONS),
    removeToken: (deviceId) => deleteItemAsync(KEY_PREFIX + deviceId, OPTIONS),
  };
}
