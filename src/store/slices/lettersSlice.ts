import { createSlice, original, type PayloadAction } from "@reduxjs/toolkit";
import * as v from "valibot";

import { dateKeySchema } from "@/src/lib/records/fields";
import { type Letter, letterSchema } from "@/src/lib/records/letter";
import { mergeRecords, type RecordOrigin } from "@/src/lib/records/mergeRecords";
import { recordsMerged } from "@/src/store/actions";

export const lettersSchema = v.object({
  items: v.array(letterSchema),
  lastReadWeekStart: v.nullable(dateKeySchema),
});

type LettersState = v.InferOutput<typeof lettersSchema>;

const initialState: LettersState = { items: [], lastReadWeekStart: null };

function mergeLetters(state: LettersState, letters: Letter[], origin: RecordOrigin): void {
  const items = original(state)?.items ?? [];
  state.items = mergeRecords(items, letters, ({ weekStart }) => weekStart, origin);
}

export const lettersSlice = createSlice({
  name: "letters",
  initialState,
  reducers: {
    /** Letters generated on this device. They merge like a backup's: a tie keeps the stored one. */
    lettersSaved(state, action: PayloadAction<Letter[]>) {
      mergeLetters(state, action.payload, "backup");
    },
    /** The payload is the letter's `weekStart`. */
    latestLetterRead(state, { payload: weekStart }: PayloadAction<string>) {
      state.lastReadWeekStart = weekStart;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(recordsMerged, (state, { payload: { records, origin } }) => {
      mergeLetters(state, records.letters, origin);
    });
  },
});

export const { lettersSaved, latestLetterRead } = lettersSlice.actions;
