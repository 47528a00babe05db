import type { HealthService } from "@/src/services/healthService";

/** A browser has no health store. */
export function createHealthService(): HealthService {
  return {
    storeName: "Health",
    isAvailable: async () => false,
    hasPermission: async () => false,
    requestPermission: async () => false,
    writeMindfulMinutes: () => Promise.reject(new Error("The browser has no health store")),
  };
}
