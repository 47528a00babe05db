/**
 * Stores sync tokens by device id. The id is in the app's own storage, so a token that an earlier
 * install left in the keychain is never read, and a new token never replaces another one.
 * Each method rejects on failure.
 */
export interface TokenService {
  /** Resolves to `null` if no token is stored for `deviceId`. */
  readToken(deviceId: string): Promise<string | null>;
  writeToken(deviceId: string, token: string): Promise<void>;
  removeToken(deviceId: string): Promise<void>;
}
