import { isAnyOf } from "@reduxjs/toolkit";

import { hasErrorCode } from "@/src/services/apiService";
import { dataErased } from "@/src/store/actions";
import { flushStorage } from "@/src/store/persistence/thunks";
import { groupJoined, groupLeft, membershipRevoked } from "@/src/store/slices/syncSlice";
import { toastShown } from "@/src/store/slices/toastSlice";
import type { AppThunk, ListenerContext } from "@/src/store/types";

import { selectMembership } from "./selectors";

/** Unlinks a device id that the state no longer holds. There is one attempt. */
function unlinkFormerDevice(deviceId: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    try {
      const token = await services.token.readToken(deviceId);
      if (token !== null) await services.api.unlinkDevice(token, deviceId);
    } catch (error) {
      if (hasErrorCode(error, "deviceUnlinked", "cloudCopyDeleted")) return;
      dispatch(
        toastShown("Couldn't reach the sync server, so your earlier cloud copy stays there."),
      );
    }
  };
}

/** Cleans up after a membership that ends or is replaced. */
export function startMembershipListener(context: ListenerContext): void {
  const { dispatch, startListening, services } = context;

  startListening({
    matcher: isAnyOf(dataErased, groupJoined, groupLeft, membershipRevoked),
    async effect(action, { getOriginalState }) {
      const deviceId = selectMembership(getOriginalState())?.deviceId;
      if (!deviceId) return;
      await dispatch(flushStorage());
      if (dataErased.match(action) || groupJoined.match(action)) {
        await dispatch(unlinkFormerDevice(deviceId));
      }
      // Without its device id, a token that cannot be removed is never read again.
      await services.token.removeToken(deviceId).catch(() => {});
    },
  });
}
