export function createFakeToken() {
  const tokens = new Map<string, string>();
  return {
    tokens,
    readToken: async (deviceId: string) => tokens.get(deviceId) ?? null,
    writeToken: async (deviceId: string, token: string) => void tokens.set(deviceId, token),
    removeToken: async (deviceId: string) => void tokens.delete(deviceId),
  };
}
