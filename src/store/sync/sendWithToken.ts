import { ApiError, type ApiService } from "@/src/services/apiService";
import { membershipRevoked, type Revocation } from "@/src/store/slices/syncSlice";
import type { AppThunk } from "@/src/store/types";

import { SyncCancelledError, SyncError } from "./failures";
import { selectMembership } from "./selectors";

/**
 * Sends `request` with this device's token. If the token is revoked or missing, the membership
 * ends. If it ends or is replaced meanwhile, this rejects with `SyncCancelledError`, so that one
 * group's response is never applied to another group or to erased data.
 */
export function sendWithToken<Result>(
  request: (api: ApiService, token: string) => Promise<Result>,
): AppThunk<Promise<Result>> {
  return async (dispatch, getState, { services }) => {
    const deviceId = selectMembership(getState())?.deviceId;
    if (!deviceId) throw new SyncCancelledError();

    function assertSameMembership(): void {
      if (selectMembership(getState())?.deviceId !== deviceId) throw new SyncCancelledError();
    }

    function endMembership(revocation: Revocation): never {
      dispatch(membershipRevoked(revocation));
      throw new SyncCancelledError();
    }

    const token = await services.token
      .readToken(deviceId)
      .catch(() => Promise.reject(new SyncError("tokenUnavailable")))
      .finally(assertSameMembership);
    if (token === null) endMembership("tokenMissing");

    try {
      return await request(services.api, token).finally(assertSameMembership);
    } catch (error) {
      const code = error instanceof ApiError ? error.code : null;
      if (code === "deviceUnlinked" || code === "cloudCopyDeleted") endMembership(code);
      throw error;
    }
  };
}
