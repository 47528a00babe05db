import * as fc from "fast-check";

import { DAY_MS } from "@/src/constants/time";
import { createSession, TEST_START_TIME } from "@/test/fixtures";

import { getStorageChanges } from "../getStorageChanges";

const historyArbitrary = fc.array(
  fc.nat(120).map((ageInDays) => ({
    session: createSession({ startedAt: TEST_START_TIME - ageInDays * DAY_MS }),
    feeling: null,
  })),
);

it("leaves the same pages in storage as a full write, whichever months changed", () => {
  fc.assert(
    fc.property(historyArbitrary, historyArbitrary, historyArbitrary, (kept, removed, added) => {
      const previous = { history: [...kept, ...removed] };
      const next = { history: [...kept, ...added] };

      const { entries, removedKeys } = getStorageChanges(previous, next);

      const storage = new Map([...getStorageChanges(null, previous).entries, ...entries]);
      for (const key of removedKeys) storage.delete(key);
      expect(storage).toEqual(new Map(getStorageChanges(null, next).entries));
    }),
  );
});

it("writes at most 100 entries for a new session in a full month", () => {
  const history = Array.from({ length: 300 }, () => ({ session: createSession(), feeling: null }));

  const { entries } = getStorageChanges({ history: history.slice(0, -1) }, { history });

  expect(entries.map(([key, page]) => [key, JSON.parse(page).length])).toEqual([
    ["history:2027-01:0002", 100],
  ]);
});
