import { BOX_BREATHING, LONG_EXHALE } from "@/src/constants/patterns";
import { TEST_START_TIME } from "@/test/fixtures";
import { createEntries, createEntry } from "@/test/historyFixtures";
import { setTimeZone } from "@/test/timeZone";

import { getLocalDayNumber } from "../calendar";
import { summarizeFeelings, summarizeRange } from "../summarizeFeelings";

const TODAY = getLocalDayNumber(TEST_START_TIME);

it("counts today and the six local days before it as the last 7 days", () => {
  const history = [
    createEntry("2027-01-04T23:59", "tight"),
    createEntry("2027-01-05T00:00", "same"),
    createEntry("2027-01-11T07:00", "softer"),
  ];

  const { total } = summarizeRange(history, "lastSevenDays", TODAY);

  expect(total).toEqual({ tight: 0, same: 1, softer: 1 });
});

it("counts sessions of any age in all weeks", () => {
  const history = [createEntry("1970-01-02T10:00"), createEntry("2027-01-10T10:00")];

  expect(summarizeRange(history, "allWeeks", TODAY).total.softer).toBe(2);
});

it("ignores a session dated after today", () => {
  expect(summarizeRange([createEntry("2099-01-01T10:00")], "allWeeks", TODAY).sessionCount).toBe(0);
});

it("counts a skipped feeling as a session but in no share", () => {
  const summary = summarizeFeelings(createEntries("2027-01-10T10:00", ["softer", null]));

  expect(summary).toMatchObject({ sessionCount: 2, total: { tight: 0, same: 0, softer: 1 } });
});

it("counts feelings by pattern", () => {
  const history = [
    createEntry("2027-01-10T10:00", "softer"),
    createEntry("2027-01-10T10:00", "tight", { patternId: BOX_BREATHING.id }),
  ];

  expect([...summarizeFeelings(history).byPatternId]).toEqual([
    [LONG_EXHALE.id, { tight: 0, same: 0, softer: 1 }],
    [BOX_BREATHING.id, { tight: 1, same: 0, softer: 0 }],
  ]);
});

it("keeps the hour of a session after travel", () => {
  const history = [createEntry("2027-01-10T23:10", "softer", { utcOffsetMinutes: 345 })];
  setTimeZone("America/Los_Angeles");

  expect([...summarizeFeelings(history).byHour.keys()]).toEqual([23]);
});
