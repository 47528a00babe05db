import {
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  insertRecords,
  MindfulnessSessionType,
  RecordingMethod,
  requestPermission,
  SdkAvailabilityStatus,
} from "react-native-health-connect";

import { MINUTE_MS } from "@/src/constants/time";
import type { HealthService } from "@/src/services/healthService";

const WRITE_PERMISSION = { accessType: "write", recordType: "MindfulnessSession" } as const;

function includesWritePermission(granted: { accessType: string; recordType: string }[]): boolean {
  return granted.some(
    ({ accessType, recordType }) =>
      accessType === WRITE_PERMISSION.accessType && recordType === WRITE_PERMISSION.recordType,
  );
}

/** Health Connect. Its client rejects each call before `initialize`, which is idempotent. */
export function createHealthService(): HealthService {
  return {
    storeName: "Health Connect",
    isAvailable: async () => (await getSdkStatus()) === SdkAvailabilityStatus.SDK_AVAILABLE,
    async hasPermission() {
      await initialize();
      return includesWritePermission(await getGrantedPermissions());
    },
    async requestPermission() {
      await initialize();
      return includesWritePermission(await requestPermission([WRITE_PERMISSION]));
    },
    async writeMindfulMinutes(start, minutes, sessionId) {
      await initialize();
      await insertRecords([
        {
          recordType: "MindfulnessSession",
          mindfulnessSessionType: MindfulnessSessionType.BREATHING,
          startTime: new Date(start).toISOString(),
          endTime: new Date(start + minutes * MINUTE_MS).toISOString(),
          metadata: {
            // A second insert with the same id replaces the first.
            clientRecordId: sessionId,
            recordingMethod: RecordingMethod.RECORDING_METHOD_ACTIVELY_RECORDED,
          },
        },
      ]);
    },
  };
}
