import { isAnyOf } from "@reduxjs/toolkit";

import { hasSameItems } from "@/src/lib/hasSameItems";
import { createTimeline } from "@/src/lib/widgets/timeline";
import { appForegrounded } from "@/src/store/actions";
import { selectUpcomingCallTimes } from "@/src/store/calls/selectors";
import { selectCatName, selectFormatters } from "@/src/store/selectors/common";
import { selectAppearance } from "@/src/store/selectors/effectiveSettings";
import { storageLoaded } from "@/src/store/slices/storageSlice";
import type { AppThunk, ListenerContext, RootState } from "@/src/store/types";

import { selectWindDownCountdown } from "./selectWindDownCountdown";

function selectWidgetInputs(state: RootState): unknown[] {
  const { breed, cushion } = selectAppearance(state);
  const { languageTag, uses24HourClock, timeZone } = state.environment;
  const locale = [languageTag, uses24HourClock, timeZone];
  return [selectCatName(state), breed, cushion, ...locale, ...selectUpcomingCallTimes(state)];
}

function selectCountdownInputs(state: RootState): unknown[] {
  return Object.values(selectWindDownCountdown(state) ?? {});
}

function updateWidgets(): AppThunk<Promise<void>> {
  return (_dispatch, getState, { getTaskQueue, services: { clock, widgets } }) =>
    getTaskQueue("widgets")(async () => {
      const state = getState();
      const { breed, cushion } = selectAppearance(state);
      const callTimes = selectUpcomingCallTimes(state);
      const timeline = createTimeline(callTimes, clock.getTime(), selectFormatters(state));
      // After a failure the widgets keep their content, and the next foreground tries again.
      await widgets
        .update({ catName: selectCatName(state), breed, cushion, timeline })
        .catch(() => {});
    });
}

function updateLiveActivity(): AppThunk<Promise<void>> {
  return (_dispatch, getState, { services: { liveActivity } }) => {
    const countdown = selectWindDownCountdown(getState());
    return countdown === null ? liveActivity.end() : liveActivity.show(countdown);
  };
}

export function startWidgetListeners({ dispatch, startListening }: ListenerContext): void {
  // The system can have refused an update, and a killed process can have left a Live Activity.
  const isLaunchOrForeground = isAnyOf(storageLoaded, appForegrounded);

  function updateOnChange(
    selectInputs: (state: RootState) => unknown[],
    update: AppThunk<Promise<void>>,
  ): void {
    startListening({
      predicate: (action, state, previousState) =>
        state.storage.isLoaded &&
        (isLaunchOrForeground(action) ||
          !hasSameItems(selectInputs(state), selectInputs(previousState))),
      effect: () => dispatch(update),
    });
  }

  updateOnChange(selectWidgetInputs, updateWidgets());
  updateOnChange(selectCountdownInputs, updateLiveActivity());
}
