import * as fc from "fast-check";
import * as v from "valibot";

import { historyEntrySchema } from "@/src/lib/records/historyEntry";
import { createEntry } from "@/test/historyFixtures";

import { createGuard } from "../createGuard";

const isHistoryEntry = createGuard(historyEntrySchema);
const { session, feeling } = createEntry("2027-01-05T10:00");

it("accepts a valid entry", () => {
  expect(isHistoryEntry({ session, feeling })).toBe(true);
});

it("agrees with valibot when any one field has any value", () => {
  const valueArbitrary = fc.oneof(
    fc.anything({ maxDepth: 1 }),
    fc.constantFrom(null, undefined, ...Object.values({ ...session, ...feeling })),
  );
  const keyArbitrary = fc.constantFrom(
    "session",
    "feeling",
    ...Object.keys({ ...session, ...feeling }),
  );

  fc.assert(
    fc.property(keyArbitrary, valueArbitrary, (key, value) => {
      const entry = {
        session: { ...session, [key]: value },
        feeling: { ...feeling, [key]: value },
        [key]: value,
      };

      expect(isHistoryEntry(entry)).toBe(v.is(historyEntrySchema, entry));
    }),
    { numRuns: 2000 },
  );
});

it.each([
  [v.pipe(v.boolean(), v.value(true)), 'the "boolean" schema has a pipe'],
  [v.date(), 'the schema type "date" is unsupported'],
])("throws for a schema that it cannot check (%#)", (schema, expectedMessage) => {
  expect(() => createGuard(schema)).toThrow(expectedMessage);
});
