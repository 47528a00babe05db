import * as v from "valibot";

import { dateKeySchema, timestampSchema } from "./fields";

const MAX_TEXT_LENGTH = 2000;
const MAX_HASH_LENGTH = 64;

export const letterSchema = v.object({
  /** The Monday of the week that the letter describes. */
  weekStart: dateKeySchema,
  /** Paragraphs separated by a blank line. The first paragraph is the short letter. */
  text: v.pipe(v.string(), v.nonEmpty(), v.maxLength(MAX_TEXT_LENGTH)),
  full: v.boolean(),
  /** A hash of the sessions that `text` was generated from. */
  sourceHash: v.pipe(v.string(), v.maxLength(MAX_HASH_LENGTH)),
  updatedAt: timestampSchema,
});

export type Letter = v.InferOutput<typeof letterSchema>;
