import * as v from "valibot";

import { catSchema } from "./cat";
import { feelingSchema } from "./feeling";
import { letterSchema } from "./letter";
import { patternSchema } from "./pattern";
import { sessionSchema } from "./session";

export const recordSetSchema = v.object({
  cat: v.nullable(catSchema),
  patterns: v.array(patternSchema),
  sessions: v.array(sessionSchema),
  feelings: v.array(feelingSchema),
  letters: v.array(letterSchema),
});

/** The records that a backup or a sync page carries. */
export type RecordSet = v.InferOutput<typeof recordSetSchema>;
