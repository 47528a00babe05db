import * as fc from "fast-check";

import { BOX_BREATHING } from "@/src/constants/patterns";
import { DAY_MS } from "@/src/constants/time";
import { parseWeekStart } from "@/src/lib/journey/calendar";
import { FEELING_VALUES } from "@/src/lib/records/feeling";
import type { HistoryEntry } from "@/src/lib/records/historyEntry";
import { createPattern } from "@/test/fixtures";
import { createEntries, createEntry } from "@/test/historyFixtures";
import { setTimeZone } from "@/test/timeZone";

import { generateLetterText } from "../generateLetterText";
import { fillPatternNames } from "../wording";

const WEEK = parseWeekStart("2027-01-04");

const weekEntries = [
  ...createEntries("2027-01-05T10:15", ["softer", "softer", "softer", "same"]),
  ...createEntries("2027-01-07T15:00", ["softer", "tight", "same", null, null], {
    patternId: BOX_BREATHING.id,
  }),
];
const previousEntries = createEntries("2026-12-29T10:00", ["softer", "same", "same", "tight"]);

function generateShortLetter(entries: HistoryEntry[]) {
  return generateLetterText(WEEK, entries, []).split("\n\n")[0];
}

it("adds the best pattern, the best hour and the change to the short letter", () => {
  expect(generateLetterText(WEEK, weekEntries, previousEntries).split("\n\n")).toEqual([
    "We sat down together nine times last week. You left feeling softer four of the seven times you told me, which made my ears go up. I have kept your side of the cushion warm.",
    "The kindest pattern so far was Long exhale, with 3 of 4 answers softer. As for hours, ten in the morning is my favourite so far (3 of 4 softer).",
    "With five more visits than the week before, I feel thoroughly spoiled. Softer went from 25% to 57% of your answers, and I had a long, pleased stretch.",
  ]);
});

it("writes a kind letter for an empty week", () => {
  expect(generateShortLetter([])).toBe(
    "It was a quiet week here, and quiet is one of my specialities. Whenever you feel like three breaths, I will be on the cushion.",
  );
});

it("names the day of a single session", () => {
  expect(generateShortLetter([createEntry("2027-01-07T10:00")])).toBe(
    "On Thursday you stopped and breathed with me, and that one visit made my week. Afterwards you felt softer, which is my favourite word. I have kept your side of the cushion warm.",
  );
});

it("comforts after a mostly tight week", () => {
  const entries = createEntries("2027-01-07T10:00", ["tight", "tight", "softer"]);

  expect(generateShortLetter(entries)).toBe(
    "We sat down together three times last week. You felt tight two of the three times you told me, and still you came and sat with me. Nothing needs fixing before you come, and it is always fine to stop and just sit with me.",
  );
});

it("shows a custom pattern by its current name", () => {
  const pattern = createPattern({ name: "$& tide" });
  const entries = createEntries("2027-01-07T10:00", ["softer", "softer", "same"], {
    patternId: pattern.id,
  });

  const text = fillPatternNames(
    generateLetterText(WEEK, entries, []),
    new Map([[pattern.id, pattern]]),
  );

  expect(text).toContain("was $& tide, with 2 of 3");
});

it("is independent of the device's zone", () => {
  const berlinText = generateLetterText(WEEK, weekEntries, previousEntries);
  setTimeZone("Pacific/Kiritimati");

  expect(generateLetterText(WEEK, weekEntries, previousEntries)).toBe(berlinText);
});

describe("for any sessions", () => {
  const entriesArbitrary = fc.array(
    fc
      .tuple(
        fc.constantFrom("04", "05", "06", "07", "08", "09", "10"),
        fc.constantFrom("00", "12", "22"),
        fc.constantFrom(null, ...FEELING_VALUES),
        fc.constantFrom({}, { patternId: BOX_BREATHING.id }, { kind: "windDown" as const }),
      )
      .map(([day, hour, value, overrides]) =>
        createEntry(`2027-01-${day}T${hour}:30`, value, overrides),
      ),
    { maxLength: 16 },
  );

  function generateInWeek(weekOffset: number, entries: HistoryEntry[], previous: HistoryEntry[]) {
    const shiftedEntries = entries.map(({ session, feeling }) => ({
      session: { ...session, startedAt: session.startedAt + weekOffset * 7 * DAY_MS },
      feeling,
    }));
    return generateLetterText(WEEK + weekOffset, shiftedEntries, previous);
  }

  function assertForAnyWeek(check: (...input: Parameters<typeof generateInWeek>) => void) {
    fc.assert(fc.property(fc.nat(500), entriesArbitrary, entriesArbitrary, check), {
      numRuns: 300,
    });
  }

  it("has 2 or 3 sentences in the short letter", () => {
    assertForAnyWeek((...input) => {
      expect(generateInWeek(...input).split("\n\n")[0]).toMatch(/^([A-Z][^.]+\. ?){2,3}$/);
    });
  });

  it("has no wrong plural and no missing value", () => {
    assertForAnyWeek((...input) => {
      expect(generateInWeek(...input)).not.toMatch(
        /\b(one|1) (more )?(visits|times)|\b(two|three) (more )?visit\b|zero|NaN|undefined| [,. ]/,
      );
    });
  });

  it("is independent of the order of the sessions", () => {
    assertForAnyWeek((weekOffset, entries, previous) => {
      expect(generateInWeek(weekOffset, [...entries].reverse(), previous)).toBe(
        generateInWeek(weekOffset, entries, previous),
      );
    });
  });

  it("opens differently in the next week, even with the same numbers", () => {
    assertForAnyWeek((weekOffset, entries, previous) => {
      const [opening] = generateInWeek(weekOffset, entries, previous).split(".");

      expect(generateInWeek(weekOffset + 1, entries, previous)).not.toContain(opening);
    });
  });
});
