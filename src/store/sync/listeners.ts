import { isAnyOf, type UnknownAction } from "@reduxjs/toolkit";

import { hasOutboxGrown } from "@/src/lib/sync/outbox";
import { getRetryDelayMs } from "@/src/lib/sync/retryDelay";
import type { LiveEvent } from "@/src/services/apiService";
import { appBackgrounded, appForegrounded } from "@/src/store/actions";
import { storageLoaded } from "@/src/store/slices/storageSlice";
import type { ListenerContext, RootState } from "@/src/store/types";

import { networkReconnected, syncRequested } from "./actions";
import { loadDevices } from "./manageGroup";
import { startMembershipListener } from "./membershipListener";
import { selectActiveMembership } from "./selectors";
import { sendWithToken } from "./sendWithToken";
import { syncRecords } from "./syncRecords";

const isSyncTrigger = isAnyOf(storageLoaded, appForegrounded, networkReconnected, syncRequested);
const isSocketTrigger = isAnyOf(appForegrounded, appBackgrounded, networkReconnected);

/** Whether sync was turned on or off, or the device moved to another group. */
function hasMembershipChanged(state: RootState, previousState: RootState): boolean {
  return (
    previousState.storage.isLoaded &&
    selectActiveMembership(state)?.deviceId !== selectActiveMembership(previousState)?.deviceId
  );
}

function isSyncDue(action: UnknownAction, state: RootState, previousState: RootState): boolean {
  if (isSyncTrigger(action) || hasMembershipChanged(state, previousState)) return true;
  const outbox = selectActiveMembership(state)?.outbox;
  const previousOutbox = selectActiveMembership(previousState)?.outbox;
  return Boolean(outbox && previousOutbox && hasOutboxGrown(previousOutbox, outbox));
}

/** Each trigger replaces the previous one's retry loop. A request in flight runs to its end. */
function startRecordListener({ dispatch, getState, startListening }: ListenerContext): void {
  startListening({
    predicate: isSyncDue,
    async effect(_action, { cancelActiveListeners, delay, signal }) {
      cancelActiveListeners();
      for (let retryIndex = 0; selectActiveMembership(getState()); retryIndex++) {
        const { hasFailed } = await dispatch(syncRecords(signal));
        if (!hasFailed) return;
        await delay(getRetryDelayMs(retryIndex, Math.random));
      }
    },
  });
}

/** Keeps one WebSocket open while sync is on and the app is in the foreground. */
function startSocketListener(context: ListenerContext): void {
  const { dispatch, getState, startListening, services } = context;

  startListening({
    predicate: (action, state, previousState) =>
      isSocketTrigger(action) || hasMembershipChanged(state, previousState),
    async effect(_action, { cancelActiveListeners, delay, pause, signal }) {
      cancelActiveListeners();
      let retryIndex = 0;

      function handleEvent(event: LiveEvent): void {
        retryIndex = 0;
        if (event !== "devicesChanged") dispatch(syncRequested());
        // A failure leaves the previous list, which the next event or visit replaces.
        if (getState().syncStatus.devices) dispatch(loadDevices()).catch(() => {});
      }

      while (selectActiveMembership(getState()) && services.lifecycle.isForeground()) {
        const socketClosed = dispatch(
          sendWithToken((api, token) => api.receiveLiveEvents(token, handleEvent, signal)),
        );
        await pause(socketClosed.catch(() => {}));
        // A request finds the cause, such as a revocation. It also polls where sockets are blocked.
        if (!getState().syncStatus.failure) dispatch(syncRequested());
        await delay(getRetryDelayMs(retryIndex++, Math.random));
      }
    },
  });
}

export function startSyncListeners(context: ListenerContext): void {
  const { api, network } = context.services;
  startMembershipListener(context);
  if (!api.isConfigured) return;

  startRecordListener(context);
  startSocketListener(context);
  network.onReconnect(() => context.dispatch(networkReconnected()));
}
