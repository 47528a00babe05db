import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import * as v from "valibot";

import { idSchema, timestampSchema } from "@/src/lib/records/fields";
import {
  acknowledgeUpload,
  advanceFullUpload,
  CAT_KEY,
  enqueueKeys,
  type Outbox,
  outboxSchema,
  startFullUpload,
} from "@/src/lib/sync/outbox";
import { recordsMerged } from "@/src/store/actions";

import { catSaved } from "./catSlice";
import { feelingSaved, sessionSaved } from "./historySlice";
import { lettersSaved } from "./lettersSlice";
import { patternSaved } from "./patternsSlice";

const membershipSchema = v.object({
  deviceId: idSchema,
  /** While sync is off, the device stays in its group and the outbox keeps filling. */
  isOn: v.boolean(),
  cursor: v.nullable(v.string()),
  outbox: outboxSchema,
  lastSyncedAt: v.nullable(timestampSchema),
  /** Whether the server rejected a record, or sent one that this version cannot store. */
  hasSkippedRecords: v.boolean(),
});

const revocationSchema = v.picklist(["deviceUnlinked", "cloudCopyDeleted", "tokenMissing"]);

export const syncSchema = v.object({
  /** This device's membership of a sync group. */
  membership: v.nullable(membershipSchema),
  /** Why the last membership ended, unless the user ended it on this device. */
  revocation: v.nullable(revocationSchema),
});

type SyncState = v.InferOutput<typeof syncSchema>;
export type Membership = v.InferOutput<typeof membershipSchema>;
export type Revocation = v.InferOutput<typeof revocationSchema>;

const initialState: SyncState = { membership: null, revocation: null };

function enqueue({ membership }: SyncState, keys: string[]): void {
  if (membership) membership.outbox = enqueueKeys(membership.outbox, keys);
}

export const syncSlice = createSlice({
  name: "sync",
  initialState,
  reducers: {
    groupJoined: (_state, { payload }: PayloadAction<{ deviceId: string }>): SyncState => ({
      membership: {
        deviceId: payload.deviceId,
        isOn: true,
        cursor: null,
        outbox: startFullUpload(),
        lastSyncedAt: null,
        hasSkippedRecords: false,
      },
      revocation: null,
    }),
    groupLeft: () => initialState,
    membershipRevoked: (_state, action: PayloadAction<Revocation>): SyncState => ({
      membership: null,
      revocation: action.payload,
    }),
    revocationDismissed(state) {
      state.revocation = null;
    },
    syncSwitched({ membership }, action: PayloadAction<{ isOn: boolean }>) {
      if (membership) membership.isOn = action.payload.isOn;
    },
    /** Pulls and pushes every record again. */
    fullSyncRequested({ membership }) {
      if (!membership) return;
      membership.cursor = null;
      membership.outbox = startFullUpload(membership.outbox);
      membership.hasSkippedRecords = false;
    },
    /** A cursor that was discarded during the request stays discarded. */
    cursorReceived(
      { membership },
      action: PayloadAction<{ previous: string | null; next: string }>,
    ) {
      if (membership?.cursor === action.payload.previous) membership.cursor = action.payload.next;
    },
    uploadAdvanced(
      { membership },
      action: PayloadAction<{ sentOutbox: Outbox; startedAt: number }>,
    ) {
      const { sentOutbox, startedAt } = action.payload;
      if (membership)
        membership.outbox = advanceFullUpload(membership.outbox, sentOutbox, startedAt);
    },
    uploadCompleted({ membership }, action: PayloadAction<{ sentOutbox: Outbox }>) {
      if (membership)
        membership.outbox = acknowledgeUpload(membership.outbox, action.payload.sentOutbox);
    },
    recordSkipped({ membership }) {
      if (membership) membership.hasSkippedRecords = true;
    },
    syncSucceeded({ membership }, action: PayloadAction<{ time: number }>) {
      if (membership) membership.lastSyncedAt = action.payload.time;
    },
  },
  // An edit and its outbox entry come from one action, so storage gets both in one write.
  extraReducers: (builder) => {
    builder
      .addCase(catSaved, (state) => enqueue(state, [CAT_KEY]))
      .addCase(patternSaved, (state, { payload }) => enqueue(state, [payload.id]))
      .addCase(sessionSaved, (state, { payload }) => enqueue(state, [payload.id]))
      .addCase(feelingSaved, (state, { payload }) => enqueue(state, [payload.sessionId]))
      .addCase(lettersSaved, (state, { payload }) =>
        enqueue(
          state,
          payload.map(({ weekStart }) => weekStart),
        ),
      )
      .addCase(recordsMerged, ({ membership }, { payload }) => {
        if (membership && payload.origin === "backup") {
          membership.outbox = startFullUpload(membership.outbox);
        }
      });
  },
});

export const {
  groupJoined,
  groupLeft,
  membershipRevoked,
  revocationDismissed,
  syncSwitched,
  fullSyncRequested,
  cursorReceived,
  uploadAdvanced,
  uploadCompleted,
  recordSkipped,
  syncSucceeded,
} = syncSlice.actions;
