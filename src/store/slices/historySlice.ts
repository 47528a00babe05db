import { createAction, type UnknownAction } from "@reduxjs/toolkit";

import type { Feeling } from "@/src/lib/records/feeling";
import type { HistoryEntry } from "@/src/lib/records/historyEntry";
import { mergeHistory } from "@/src/lib/records/mergeRecords";
import type { Session } from "@/src/lib/records/session";
import { recordsMerged } from "@/src/store/actions";

/** A session that took place on this device. Saving the same id again changes nothing. */
export const sessionSaved = createAction<Session>("history/sessionSaved");
export const feelingSaved = createAction<Feeling>("history/feelingSaved");
/** The payload is the session's id. */
export const sessionSavedToHealth = createAction<string>("history/sessionSavedToHealth");

function updateEntry(
  history: HistoryEntry[],
  sessionId: string,
  update: (entry: HistoryEntry) => HistoryEntry,
): HistoryEntry[] {
  return history.map((entry) => (entry.session.id === sessionId ? update(entry) : entry));
}

/**
 * All sessions with their feelings. Entries are only appended, so they are not sorted by time.
 * This is a plain reducer because Immer would traverse and freeze the whole history.
 */
export function historyReducer(
  history: HistoryEntry[] = [],
  action: UnknownAction,
): HistoryEntry[] {
  if (sessionSaved.match(action)) {
    const isSaved = history.some(({ session }) => session.id === action.payload.id);
    return isSaved ? history : [...history, { session: action.payload, feeling: null }];
  }
  if (feelingSaved.match(action)) {
    const feeling = action.payload;
    return updateEntry(history, feeling.sessionId, ({ session }) => ({ session, feeling }));
  }
  if (sessionSavedToHealth.match(action)) {
    return updateEntry(history, action.payload, ({ session, feeling }) => ({
      session: { ...session, savedToHealth: true },
      feeling,
    }));
  }
  if (recordsMerged.match(action)) {
    return mergeHistory(history, action.payload.records, action.payload.origin);
  }
  return history;
}
