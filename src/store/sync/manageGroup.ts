import { SECOND_MS } from "@/src/constants/time";
import { hasErrorCode } from "@/src/services/apiService";
import { groupLeft } from "@/src/store/slices/syncSlice";
import { devicesLoaded, type LinkedDevice } from "@/src/store/slices/syncStatusSlice";
import type { AppThunk } from "@/src/store/types";

import { selectMembership } from "./selectors";
import { sendWithToken } from "./sendWithToken";
import { syncRecords } from "./syncRecords";

export interface LinkCode {
  code: string;
  /** On this device's clock. */
  expiresAt: number;
  /** The group's devices when the code was issued. */
  deviceIds: string[];
}

export function createLinkCode(): AppThunk<Promise<LinkCode>> {
  return async (dispatch, getState, { services: { clock } }) => {
    // The device that redeems the code adopts the group's cat, so the cat has to be there first.
    if (selectMembership(getState())?.lastSyncedAt === null) await dispatch(syncRecords());
    const devices = await dispatch(loadDevices());
    const issued = await dispatch(sendWithToken((api, token) => api.createLinkCode(token)));
    return {
      code: issued.code,
      expiresAt: clock.getTime() + issued.expiresInSeconds * SECOND_MS,
      deviceIds: devices.map(({ id }) => id),
    };
  };
}

export function loadDevices(): AppThunk<Promise<LinkedDevice[]>> {
  return (dispatch, _getState, { getTaskQueue }) =>
    getTaskQueue("syncDevices")(async () => {
      const { devices } = await dispatch(sendWithToken((api, token) => api.listDevices(token)));
      dispatch(devicesLoaded(devices));
      return devices;
    });
}

export function unlinkOtherDevice(deviceId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    try {
      await dispatch(sendWithToken((api, token) => api.unlinkDevice(token, deviceId)));
    } catch (error) {
      if (!hasErrorCode(error, "notFound")) throw error;
    }
    const { devices } = getState().syncStatus;
    if (devices) dispatch(devicesLoaded(devices.filter(({ id }) => id !== deviceId)));
  };
}

export function unlinkThisDevice(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const deviceId = selectMembership(getState())?.deviceId;
    if (!deviceId) return;
    try {
      await dispatch(sendWithToken((api, token) => api.unlinkDevice(token, deviceId)));
    } catch (error) {
      const isTokenInvalid = getState().sync.revocation || hasErrorCode(error, "unauthorized");
      if (!isTokenInvalid) throw error;
    }
    dispatch(groupLeft());
  };
}

export function deleteCloudCopy(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    try {
      await dispatch(sendWithToken((api, token) => api.deleteCloudCopy(token)));
    } catch (error) {
      // After a lost response, or if the socket reports the deletion first, the server answers 410.
      if (getState().sync.revocation !== "cloudCopyDeleted") throw error;
    }
    dispatch(groupLeft());
  };
}
