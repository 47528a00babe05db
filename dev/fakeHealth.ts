import type { HealthService } from "@/src/services/healthService";

export type FakeHealthMode = "granted" | "denied" | "failing" | "unavailable";

interface FakeHealth extends HealthService {
  writes: { start: number; minutes: number }[];
  getMode(): FakeHealthMode;
  /** In `failing`, permission is granted and each write rejects. */
  setMode(mode: FakeHealthMode): void;
}

export function createFakeHealth(initialMode: FakeHealthMode = "granted"): FakeHealth {
  const writes: FakeHealth["writes"] = [];
  let mode = initialMode;

  async function hasPermission(): Promise<boolean> {
    return mode === "granted" || mode === "failing";
  }

  return {
    writes,
    getMode: () => mode,
    setMode(newMode) {
      mode = newMode;
    },
    storeName: "Health",
    isAvailable: async () => mode !== "unavailable",
    hasPermission,
    requestPermission: hasPermission,
    async writeMindfulMinutes(start, minutes) {
      if (mode !== "granted") throw new Error(`The fake health store's mode is "${mode}"`);
      writes.push({ start, minutes });
    },
  };
}
