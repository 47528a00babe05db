import type { AppThunk } from "@/src/store/types";

/** Resolves to whether the stored state is loaded. A failure shows the storage error screen. */
export function loadStorage(): AppThunk<Promise<boolean>> {
  return (_dispatch, _getState, { persistence }) =>
    persistence.load().then(
      () => true,
      () => false,
    );
}

/**
 * Writes now, without the timer that stalls on a locked Android phone, and resolves to whether the
 * write succeeded. A failure shows the storage banner, and the next write includes these changes.
 */
export function flushStorage(): AppThunk<Promise<boolean>> {
  return (_dispatch, _getState, { persistence }) =>
    persistence.flush().then(
      () => true,
      () => false,
    );
}
