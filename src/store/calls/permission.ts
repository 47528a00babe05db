import type { DeliveryIssue } from "@/src/services/pushService";
import { deliveryChanged } from "@/src/store/slices/deliverySlice";
import { toastShown } from "@/src/store/slices/toastSlice";
import type { AppThunk } from "@/src/store/types";

/** Shows the system's prompt. It never rejects: after a failure, the permission banner stays. */
export function requestCallPermission(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services: { push } }) => {
    const permission = await push.requestPermission().catch(() => "undetermined" as const);
    dispatch(deliveryChanged({ permission }));
  };
}

export function openCallSettings(subject: DeliveryIssue | "permission"): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services: { push } }) => {
    try {
      await push.openSettings(subject, getState().callSettings.sound);
    } catch {
      dispatch(toastShown("Settings didn't open. Look for Purrtide in the Settings app."));
    }
  };
}
