import Constants from "expo-constants";

import { DEV_SERVER_PORT } from "./serverSettings";

/** Uses the host that served the app, so that a phone on the same network reaches the server. */
export function getApiUrl(): string {
  const host = Constants.expoConfig?.hostUri?.split(":")[0] ?? globalThis.location?.hostname;
  return process.env.EXPO_PUBLIC_API_URL ?? `http://${host ?? "localhost"}:${DEV_SERVER_PORT}`;
}
