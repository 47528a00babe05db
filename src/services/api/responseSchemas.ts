import * as v from "valibot";

import { idSchema } from "@/src/lib/records/fields";
import type { ApiSchemas } from "@/src/services/apiService";

const credentialFields = { deviceId: idSchema, token: v.string() };
const cursorFields = { cursor: v.string(), hasMore: v.boolean() };
const recordListSchema = v.array(v.unknown());

/** The envelope of each response. The store validates the records inside one by one. */
export const RESPONSE_SCHEMAS = {
  Credentials: v.object(credentialFields),
  DeviceList: v.object({ devices: v.array(v.object({ id: idSchema })) }),
  IssuedLinkCode: v.object({ code: v.string(), expiresInSeconds: v.number() }),
  Redemption: v.object(credentialFields),
  PushResult: v.object(cursorFields),
  PullPage: v.object({
    ...cursorFields,
    records: v.object({
      patterns: recordListSchema,
      sessions: recordListSchema,
      feelings: recordListSchema,
      letters: recordListSchema,
    }),
  }),
  NoContent: v.literal(""),
} satisfies Partial<Record<keyof ApiSchemas | "NoContent", v.GenericSchema>>;

export type ResponseName = keyof typeof RESPONSE_SCHEMAS;

export const ERROR_RESPONSE_SCHEMA = v.object({
  code: v.custom<ApiSchemas["ErrorCode"]>((code) => typeof code === "string"),
  message: v.string(),
});
