import { ApiError, type ApiErrorCode } from "@/src/services/apiService";
import type { AppThunk } from "@/src/store/types";

export interface SyncFailure {
  reason: ApiErrorCode | "offline" | "tokenUnavailable" | "unsupportedCat" | "unexpected";
  retryAfterSeconds?: number;
}

/** A failure that the app detects itself. */
export class SyncError extends Error {
  readonly reason: SyncFailure["reason"];

  constructor(reason: SyncFailure["reason"]) {
    super(`Sync failed with reason ${reason}`);
    this.reason = reason;
  }
}

/** Sync was turned off, or the device left its group, so the operation's outcome no longer applies. */
export class SyncCancelledError extends Error {}

/** Resolves to what the user is told about `error`, or to `null` for a cancellation. */
export function classifyError(error: unknown): AppThunk<Promise<SyncFailure | null>> {
  return async (_dispatch, _getState, { services: { network } }) => {
    if (error instanceof SyncCancelledError) return null;
    if (error instanceof SyncError) return { reason: error.reason };
    if (!(error instanceof ApiError)) return { reason: "unexpected" };
    if (error.code === "unreachable" && !(await network.isOnline())) return { reason: "offline" };
    return { reason: error.code, retryAfterSeconds: error.retryAfterSeconds };
  };
}
