import type { UnknownAction } from "@reduxjs/toolkit";

import { MINUTE_MS } from "@/src/constants/time";
import { appBackgrounded, appForegrounded, statisticsEventOccurred } from "@/src/store/actions";
import { flushStorage } from "@/src/store/persistence/thunks";
import { selectIsOnboarded, selectNow } from "@/src/store/selectors/common";
import { countsCleared, eventCounted } from "@/src/store/slices/statisticsSlice";
import type { AppThunk, ListenerContext, RootState } from "@/src/store/types";

/** A desktop window can stay in the foreground all day. */
const REPORT_INTERVAL_MS = 15 * MINUTE_MS;

function selectIntervalIndex(state: RootState): number {
  return Math.floor(selectNow(state) / REPORT_INTERVAL_MS);
}

function isReportDue(action: UnknownAction, state: RootState, previousState: RootState): boolean {
  return (
    appForegrounded.match(action) ||
    appBackgrounded.match(action) ||
    selectIntervalIndex(state) !== selectIntervalIndex(previousState)
  );
}

function sendReport(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services: { api, network } }) => {
    if (!(await network.isOnline())) return;
    const state = getState();
    if (!selectIsOnboarded(state) || Object.keys(state.statistics).length === 0) return;

    // A report has no identifier that would deduplicate it, so a failed one is not sent again.
    dispatch(countsCleared());
    void dispatch(flushStorage());
    await api.reportStatistics({ counts: state.statistics }).catch(() => {});
  };
}

export function startStatisticsListeners(context: ListenerContext): void {
  const { dispatch, getState, startListening } = context;
  if (!context.services.api.isConfigured) return;

  startListening({
    actionCreator: statisticsEventOccurred,
    effect({ payload: event }) {
      if (getState().preferences.analytics) dispatch(eventCounted(event));
    },
  });
  startListening({ predicate: isReportDue, effect: () => dispatch(sendReport()) });
}
