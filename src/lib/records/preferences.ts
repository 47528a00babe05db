import * as v from "valibot";

import {
  DEFAULT_WIND_DOWN_MINUTES,
  MAX_WIND_DOWN_MINUTES,
  MIN_WIND_DOWN_MINUTES,
} from "@/src/constants/limits";
import { LONG_EXHALE } from "@/src/constants/patterns";
import { AMBIENT_SOUNDS } from "@/src/constants/sounds";

import { createIntegerSchema, idSchema } from "./fields";

export const preferencesSchema = v.object({
  analytics: v.boolean(),
  healthSync: v.boolean(),
  patternId: idSchema,
  ambientSound: v.nullable(v.picklist(AMBIENT_SOUNDS)),
  windDownMin: createIntegerSchema(MIN_WIND_DOWN_MINUTES, MAX_WIND_DOWN_MINUTES),
  windDownPurr: v.boolean(),
});

export type Preferences = v.InferOutput<typeof preferencesSchema>;

export const DEFAULT_PREFERENCES: Preferences = {
  analytics: true,
  healthSync: false,
  patternId: LONG_EXHALE.id,
  ambientSound: null,
  windDownMin: DEFAULT_WIND_DOWN_MINUTES,
  windDownPurr: false,
};
