import * as v from "valibot";

// Without a JIT, repeated character classes match twice as fast as `{n}` quantifiers.
const UUID_GROUPS = [8, 4, 4, 4, 12].map((length) => "[0-9a-f]".repeat(length));
const UUID_FORMAT = new RegExp(`^${UUID_GROUPS.join("-")}$`);

/** The last millisecond of the year 9999. */
const MAX_TIMESTAMP = 253_402_300_799_999;

// Each field is one predicate: a `v.pipe` of several actions makes loading a long history 50% slower.
export function createIntegerSchema(minimum: number, maximum: number): v.GenericSchema<number> {
  return v.custom<number>(
    (value) =>
      typeof value === "number" && Number.isInteger(value) && value >= minimum && value <= maximum,
    `Expected an integer from ${minimum} to ${maximum}`,
  );
}

export const idSchema = v.custom<string>(
  (value) => typeof value === "string" && UUID_FORMAT.test(value),
  "Expected a lower-case UUID",
);

/** Milliseconds since the Unix epoch. */
export const timestampSchema = createIntegerSchema(0, MAX_TIMESTAMP);

/** A calendar date as `YYYY-MM-DD`. */
export const dateKeySchema = v.pipe(v.string(), v.isoDate());
