import {
  AuthorizationStatus,
  authorizationStatusFor,
  CategoryValueNotApplicable,
  isHealthDataAvailable,
  requestAuthorization,
  saveCategorySample,
} from "@kingstinct/react-native-healthkit";

import { MINUTE_MS } from "@/src/constants/time";
import type { HealthService } from "@/src/services/healthService";

const MINDFUL_SESSION = "HKCategoryTypeIdentifierMindfulSession";

async function hasPermission(): Promise<boolean> {
  return authorizationStatusFor(MINDFUL_SESSION) === AuthorizationStatus.sharingAuthorized;
}

/** HealthKit. Android bundles healthService.android.ts in place of this file. */
export function createHealthService(): HealthService {
  return {
    storeName: "Apple Health",
    isAvailable: async () => isHealthDataAvailable(),
    hasPermission,
    async requestPermission() {
      // The result says that the prompt was handled, and is true after a denial too.
      await requestAuthorization({ toShare: [MINDFUL_SESSION] });
      return hasPermission();
    },
    async writeMindfulMinutes(start, minutes, sessionId) {
      const sample = await saveCategorySample(
        MINDFUL_SESSION,
        CategoryValueNotApplicable.notApplicable,
        new Date(start),
        new Date(start + minutes * MINUTE_MS),
      );
      if (!sample) throw new Error(`HealthKit saved no sample for sessionId ${sessionId}`);
    },
  };
}
