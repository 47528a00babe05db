import { SECONDS_PER_MINUTE } from "@/src/constants/time";
import type { Session } from "@/src/lib/records/session";
import { flushStorage } from "@/src/store/persistence/thunks";
import { sessionSavedToHealth } from "@/src/store/slices/historySlice";
import { preferencesChanged } from "@/src/store/slices/preferencesSlice";
import { toastShown } from "@/src/store/slices/toastSlice";
import type { AppThunk } from "@/src/store/types";

function handleDenial(): AppThunk {
  return (dispatch, _getState, { services: { health } }) => {
    dispatch(preferencesChanged({ healthSync: false }));
    dispatch(
      toastShown(
        `Saving is off. Allow Purrtide to write mindful minutes in ${health.storeName}, then try again.`,
      ),
    );
  };
}

export function enableHealthSaving(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services: { health } }) => {
    // Health Connect can reject the request where it lacks the mindfulness record type.
    const isGranted = await health.requestPermission().catch(() => false);
    dispatch(isGranted ? preferencesChanged({ healthSync: true }) : handleDenial());
  };
}

/** Turns saving off if the permission was revoked in system settings. */
export function checkHealthPermission(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services: { health } }) => {
    if (!getState().preferences.healthSync) return;
    // A failed query is no evidence of a revocation.
    const isGranted = await health.hasPermission().catch(() => true);
    if (!isGranted) dispatch(handleDenial());
  };
}

/** Resolves to whether the entry was written. */
export function writeHealthEntry(session: Session): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { services: { health } }) => {
    const minutes = Math.ceil(session.durationSec / SECONDS_PER_MINUTE);
    try {
      await health.writeMindfulMinutes(session.startedAt, minutes, session.id);
    } catch {
      return false;
    }
    dispatch(sessionSavedToHealth(session.id));
    await dispatch(flushStorage());
    return true;
  };
}

export function reportHealthWriteFailure(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services: { health } }) => {
    await dispatch(checkHealthPermission());
    if (!getState().preferences.healthSync) return;
    dispatch(toastShown(`Your session is saved here, but ${health.storeName} didn't take it.`));
  };
}
