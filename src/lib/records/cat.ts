import * as v from "valibot";

import { BREEDS, CUSHIONS, ROOMS } from "@/src/constants/appearance";

import { idSchema, timestampSchema } from "./fields";
import { nameSchema } from "./name";

export const catSchema = v.object({
  id: idSchema,
  name: nameSchema,
  breed: v.picklist(BREEDS),
  cushion: v.picklist(CUSHIONS),
  room: v.picklist(ROOMS),
  purrAfterBreath: v.boolean(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export type Cat = v.InferOutput<typeof catSchema>;
