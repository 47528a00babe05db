import * as v from "valibot";

import { feelingSchema } from "./feeling";
import { sessionSchema } from "./session";

export const historyEntrySchema = v.object({
  session: sessionSchema,
  /** `null` if the feeling was skipped or never asked for. */
  feeling: v.nullable(feelingSchema),
});

export type HistoryEntry = v.InferOutput<typeof historyEntrySchema>;
