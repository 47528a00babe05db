import * as v from "valibot";

import { idSchema, timestampSchema } from "./fields";

export const FEELING_VALUES = ["tight", "same", "softer"] as const;

export const feelingSchema = v.object({
  sessionId: idSchema,
  value: v.picklist(FEELING_VALUES),
  at: timestampSchema,
  updatedAt: timestampSchema,
});

export type Feeling = v.InferOutput<typeof feelingSchema>;
export type FeelingValue = Feeling["value"];
