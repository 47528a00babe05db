import * as v from "valibot";

import { type Cat, catSchema } from "@/src/lib/records/cat";
import { normalizeLinkCode } from "@/src/lib/sync/linkCode";
import type { ApiSchemas } from "@/src/services/apiService";
import { flushStorage } from "@/src/store/persistence/thunks";
import { catAdopted } from "@/src/store/slices/catSlice";
import { groupJoined, syncSwitched } from "@/src/store/slices/syncSlice";
import type { AppThunk } from "@/src/store/types";

import { SyncCancelledError, SyncError } from "./failures";
import { selectMembership } from "./selectors";

type Credentials = ApiSchemas["Credentials"];

/** A redeemed link code. It ends with `acceptInvitation` or `declineInvitation`. */
export interface Invitation extends Credentials {
  /** The group's cat, or `null` if none has been uploaded. */
  cat: Cat | null;
}

/** If the request fails, the unused device stays in the group's list, where it can be unlinked. */
export function declineInvitation({ deviceId, token }: Credentials): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { services: { api } }) =>
    api.unlinkDevice(token, deviceId).catch(() => {});
}

/** Stores the token and starts the membership. `cat`, if any, replaces this device's cat. */
function joinGroup(credentials: Credentials, cat: Cat | null): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    const { deviceId, token } = credentials;
    try {
      await services.token.writeToken(deviceId, token);
    } catch {
      void dispatch(declineInvitation(credentials));
      throw new SyncError("tokenUnavailable");
    }
    dispatch(groupJoined({ deviceId }));
    if (cat) dispatch(catAdopted(cat));
    await dispatch(flushStorage());
  };
}

export function acceptInvitation(invitation: Invitation): AppThunk<Promise<void>> {
  return (dispatch, getState) => {
    const { cat } = getState();
    // With `updatedAt` 0, this device's cat loses to a group's cat that is uploaded later.
    return dispatch(joinGroup(invitation, invitation.cat ?? (cat && { ...cat, updatedAt: 0 })));
  };
}

export function redeemLinkCode(input: string): AppThunk<Promise<Invitation>> {
  return async (dispatch, _getState, { services: { api, device } }) => {
    const code = normalizeLinkCode(input);
    const redemption = await api.redeemLinkCode({ code, kind: device.kind });
    const cat = v.safeParse(v.nullable(catSchema), redemption.cat);
    if (cat.success) return { ...redemption, cat: cat.output };

    void dispatch(declineInvitation(redemption));
    throw new SyncError("unsupportedCat");
  };
}

/** Resumes sync in this device's group, or registers the device in a group of its own. */
export function turnSyncOn(): AppThunk<Promise<void>> {
  return (dispatch, getState, { services: { api, device }, getTaskQueue }) =>
    getTaskQueue("syncRegistration")(async () => {
      if (selectMembership(getState())) {
        dispatch(syncSwitched({ isOn: true }));
        return;
      }
      const { install } = getState();
      const credentials = await api.registerDevice({ kind: device.kind });
      const wasErased = getState().install !== install;
      if (wasErased || selectMembership(getState())) {
        void dispatch(declineInvitation(credentials));
        throw new SyncCancelledError();
      }
      await dispatch(joinGroup(credentials, null));
    });
}
