import { flushStorage } from "@/src/store/persistence/thunks";
import { environmentRefreshed } from "@/src/store/slices/environmentSlice";
import type { AppThunk } from "@/src/store/types";

export function refreshEnvironment(): AppThunk {
  return (dispatch, _getState, { services: { clock, device } }) => {
    const timeZone = clock.getTimeZone();
    dispatch(environmentRefreshed({ now: clock.getTime(), timeZone, ...device.getLocale() }));
  };
}

/**
 * Runs `task` for a system event, which can arrive before storage is loaded and be followed by the
 * end of the process. It rejects, without running `task`, if storage cannot be read.
 */
export function runWithStorage(task: AppThunk<Promise<unknown> | void>): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { persistence }) => {
    await persistence.load();
    dispatch(refreshEnvironment());
    try {
      await dispatch(task);
    } finally {
      await dispatch(flushStorage());
    }
  };
}
