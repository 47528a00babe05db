import type { MigrationManifest } from "redux-persist";
import * as v from "valibot";

import { callSettingsSchema } from "@/src/lib/records/callSettings";
import { catSchema } from "@/src/lib/records/cat";
import { entitlementSchema } from "@/src/lib/records/entitlement";
import { type HistoryEntry, historyEntrySchema } from "@/src/lib/records/historyEntry";
import { patternSchema } from "@/src/lib/records/pattern";
import { preferencesSchema } from "@/src/lib/records/preferences";
import { activeSessionSchema } from "@/src/store/slices/activeSessionSlice";
import { callsSchema } from "@/src/store/slices/callsSlice";
import { installSchema } from "@/src/store/slices/installSlice";
import { lettersSchema } from "@/src/store/slices/lettersSlice";
import { paceTuningSchema } from "@/src/store/slices/paceTuningSlice";
import { statisticsSchema } from "@/src/store/slices/statisticsSlice";
import { syncSchema } from "@/src/store/slices/syncSlice";

import { createGuard } from "./createGuard";

export const STORAGE_VERSION = 1;

/** Entry `n` converts the state of version `n - 1` to version `n`. */
export const STORAGE_MIGRATIONS: MigrationManifest = {};

/** The slices that are stored. One that is absent from storage starts with its initial state. */
export const storedStateSchema = v.partial(
  v.object({
    history: v.array(
      v.custom<HistoryEntry>(createGuard(historyEntrySchema), "Expected a valid history entry"),
    ),
    activeSession: activeSessionSchema,
    calls: callsSchema,
    callSettings: callSettingsSchema,
    cat: v.nullable(catSchema),
    entitlement: entitlementSchema,
    install: installSchema,
    letters: lettersSchema,
    paceTuning: paceTuningSchema,
    patterns: v.array(patternSchema),
    preferences: preferencesSchema,
    statistics: statisticsSchema,
    // Written last, so that the sync cursor is never ahead of the records that it covers.
    sync: syncSchema,
  }),
);

export type StoredState = v.InferOutput<typeof storedStateSchema>;

export const STORED_SLICE_NAMES = Object.keys(storedStateSchema.entries) as (keyof StoredState)[];
