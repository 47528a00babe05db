import { isAnyOf } from "@reduxjs/toolkit";

import { getNextUpdatedAt } from "@/src/lib/records/mergeRecords";
import { hasErrorCode } from "@/src/services/apiService";
import { dataErased } from "@/src/store/actions";
import { flushStorage } from "@/src/store/persistence/thunks";
import { catAdopted, catSaved } from "@/src/store/slices/catSlice";
import { groupAbandoned, groupLeft, membershipRevoked } from "@/src/store/slices/syncSlice";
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

export function startMembershipListeners(context: ListenerContext): void {
  const { dispatch, getState, startListening, services } = context;

  startListening({
    matcher: isAnyOf(dataErased, groupAbandoned, groupLeft, membershipRevoked),
    async effect(action, { getOriginalState }) {
      const deviceId = selectMembership(getOriginalState())?.deviceId;
      if (!deviceId) return;
      await dispatch(flushStorage());
      if (dataErased.match(action) || groupAbandoned.match(action)) {
        await dispatch(unlinkFormerDevice(deviceId));
      }
      // Without its device id, a token that cannot be removed is never read again.
      await services.token.removeToken(deviceId).catch(() => {});
    },
  });

  // A backup's cat can be older than the group's. Saved as an edit, it wins on every device.
  startListening({
    actionCreator: catAdopted,
    effect({ payload: cat }, { getOriginalState }) {
      if (!selectMembership(getState())) return;
      const nextUpdatedAt = getNextUpdatedAt(getOriginalState().cat, services.clock.getTime());
      dispatch(catSaved({ ...cat, updatedAt: Math.max(cat.updatedAt, nextUpdatedAt) }));
    },
  });
}
