import { isOutboxEmpty } from "@/src/lib/sync/outbox";
import {
  createSyncedRecordSet,
  isRecordSetEmpty,
  parseSyncedRecordSet,
} from "@/src/lib/sync/syncedRecords";
import { getUploadBatches, type UploadItem } from "@/src/lib/sync/uploadBatches";
import { hasErrorCode } from "@/src/services/apiService";
import { recordsMerged } from "@/src/store/actions";
import { flushStorage } from "@/src/store/persistence/thunks";
import {
  cursorReceived,
  fullSyncRequested,
  type Membership,
  recordSkipped,
  syncSucceeded,
  uploadAdvanced,
  uploadCompleted,
} from "@/src/store/slices/syncSlice";
import { syncFailed } from "@/src/store/slices/syncStatusSlice";
import type { AppThunk, RootState } from "@/src/store/types";

import { classifyError, SyncCancelledError } from "./failures";
import { selectActiveMembership } from "./selectors";
import { sendWithToken } from "./sendWithToken";

/** More rejections in one upload mean that the server is incompatible, so sync pauses instead. */
const MAX_REJECTED_COUNT = 20;

function requireActiveMembership(state: RootState): Membership {
  const membership = selectActiveMembership(state);
  if (!membership) throw new SyncCancelledError();
  return membership;
}

function pullRecords(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    let hasMore = true;
    while (hasMore) {
      const { cursor } = requireActiveMembership(getState());
      const page = await dispatch(sendWithToken((api, token) => api.pullRecords(token, cursor)));
      const { records, skippedCount } = parseSyncedRecordSet(page.records);
      if (skippedCount > 0) dispatch(recordSkipped());
      if (!isRecordSetEmpty(records)) dispatch(recordsMerged({ records, origin: "sync" }));
      dispatch(cursorReceived({ previous: cursor, next: page.cursor }));
      hasMore = page.hasMore;
    }
  };
}

/** Pushes the outbox of `snapshot`, and resolves to whether another device pushed meanwhile. */
function pushRecords(snapshot: RootState): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    const sentOutbox = requireActiveMembership(snapshot).outbox;
    if (isOutboxEmpty(sentOutbox)) return false;
    let hasMore = false;
    let rejectedCount = 0;

    /** A push is atomic, so a rejected batch is halved until the record at fault is alone. */
    async function pushBatch(batch: UploadItem[]): Promise<void> {
      const { cursor } = requireActiveMembership(getState());
      const body = { cursor, records: createSyncedRecordSet(batch) };
      try {
        const result = await dispatch(sendWithToken((api, token) => api.pushRecords(token, body)));
        dispatch(cursorReceived({ previous: cursor, next: result.cursor }));
        hasMore = result.hasMore;
      } catch (error) {
        if (!hasErrorCode(error, "invalidRequest", "bodyTooLarge")) throw error;
        if (batch.length > 1) {
          const middleIndex = Math.ceil(batch.length / 2);
          await pushBatch(batch.slice(0, middleIndex));
          await pushBatch(batch.slice(middleIndex));
          return;
        }
        rejectedCount++;
        if (rejectedCount > MAX_REJECTED_COUNT) throw error;
        dispatch(recordSkipped());
      }
    }

    const { cat, patterns, letters, history } = snapshot;
    const records = { cat, patterns, letters: letters.items, history };
    for (const batch of getUploadBatches(records, sentOutbox)) {
      await pushBatch(batch);
      const lastItem = batch.at(-1);
      if (lastItem && "session" in lastItem) {
        dispatch(uploadAdvanced({ sentOutbox, startedAt: lastItem.session.startedAt }));
      }
    }
    dispatch(uploadCompleted({ sentOutbox }));
    return hasMore;
  };
}

/** It pulls first, so that a device whose pushes are refused still receives changes. */
function exchangeRecords(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    // A full upload of the state after the pull would send back all that the pull received.
    const snapshot = getState();
    await dispatch(pullRecords());
    const hasMore = await dispatch(pushRecords(snapshot));
    if (hasMore) await dispatch(pullRecords());
  };
}

/**
 * Runs one sync after those that are already queued, and resolves to whether it needs a retry.
 * It is skipped if `signal` aborts before its turn.
 */
export function syncRecords(signal?: AbortSignal): AppThunk<Promise<{ hasFailed: boolean }>> {
  return (dispatch, _getState, { services: { clock }, getTaskQueue }) =>
    getTaskQueue("sync")(async () => {
      if (signal?.aborted) return { hasFailed: false };
      try {
        await dispatch(exchangeRecords()).catch(async (error: unknown) => {
          if (!hasErrorCode(error, "cursorAhead")) throw error;
          // The server's database was restored from a backup.
          dispatch(fullSyncRequested());
          // The next pull can make the old cursor valid again, so a restart must not find it.
          await dispatch(flushStorage());
          return dispatch(exchangeRecords());
        });
        dispatch(syncSucceeded({ time: clock.getTime() }));
        return { hasFailed: false };
      } catch (error) {
        const failure = await dispatch(classifyError(error));
        if (failure) dispatch(syncFailed(failure));
        return { hasFailed: failure !== null };
      }
    });
}
