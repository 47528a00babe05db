import * as v from "valibot";

import { timestampSchema } from "./fields";

export const entitlementSchema = v.object({
  plus: v.boolean(),
  kind: v.picklist(["none", "yearly", "lifetime", "trial"]),
  /** `null` holds until the store revokes the entitlement. */
  expiresAt: v.nullable(timestampSchema),
});

export type Entitlement = v.InferOutput<typeof entitlementSchema>;

export const NO_ENTITLEMENT: Entitlement = { plus: false, kind: "none", expiresAt: null };

export function isEntitlementActive({ plus, expiresAt }: Entitlement, now: number): boolean {
  return plus && (expiresAt === null || now < expiresAt);
}
