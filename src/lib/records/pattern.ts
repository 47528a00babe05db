import * as v from "valibot";

import { MAX_PHASE_SECONDS, MIN_BREATH_SECONDS } from "@/src/constants/limits";

import { createIntegerSchema, idSchema, timestampSchema } from "./fields";
import { nameSchema } from "./name";

export const phaseDurationsSchema = v.object({
  inhale: createIntegerSchema(MIN_BREATH_SECONDS, MAX_PHASE_SECONDS),
  hold: createIntegerSchema(0, MAX_PHASE_SECONDS),
  exhale: createIntegerSchema(MIN_BREATH_SECONDS, MAX_PHASE_SECONDS),
  hold2: createIntegerSchema(0, MAX_PHASE_SECONDS),
});

export const patternSchema = v.object({
  id: idSchema,
  name: nameSchema,
  ...phaseDurationsSchema.entries,
  builtIn: v.boolean(),
  /** A deleted pattern is kept as a tombstone, which syncs the deletion and names it in history. */
  deleted: v.boolean(),
  updatedAt: timestampSchema,
});

/** The duration of each phase, in whole seconds. */
export type PhaseDurations = v.InferOutput<typeof phaseDurationsSchema>;
export type Pattern = v.InferOutput<typeof patternSchema>;
