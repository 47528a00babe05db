import { describeSchedule, getScheduleError } from "@/src/lib/calls/schedule";
import { DEFAULT_SCHEDULE } from "@/src/lib/records/callSettings";

describe("getScheduleError", () => {
  it("accepts a window of exactly 20 minutes a call", () => {
    expect(getScheduleError({ ...DEFAULT_SCHEDULE, endMinute: 10 * 60 + 20 })).toBeNull();
  });

  it("accepts a window that passes midnight", () => {
    expect(getScheduleError({ ...DEFAULT_SCHEDULE, startMinute: 1380, endMinute: 60 })).toBeNull();
  });

  it.each([
    [10 * 60 + 19, "only 3 calls fit"],
    [9 * 60 + 20, "only 1 call fits"],
    [9 * 60 + 19, "No call fits"],
    [9 * 60, "No call fits"],
  ])("names the count that fits from 09:00 to minute %i", (endMinute, expectedText) => {
    expect(getScheduleError({ ...DEFAULT_SCHEDULE, endMinute })).toContain(expectedText);
  });

  it("refuses a schedule without a weekday", () => {
    expect(getScheduleError({ ...DEFAULT_SCHEDULE, weekdays: [] })).toBe(
      "Choose at least one day.",
    );
  });
});

describe("describeSchedule", () => {
  it.each([
    [{}, "About every 2 hours, on weekdays."],
    [{ perDay: 1, weekdays: [0, 6] }, "Once a day, at weekends."],
    [{ perDay: 12, weekdays: [0, 1, 2, 3, 4, 5, 6] }, "About every 45 minutes, every day."],
    [{ perDay: 9, weekdays: [3] }, "About every hour, on Wednesdays."],
    [
      { perDay: 6, weekdays: [0, 1, 5] },
      "About every hour and a half, on Mondays, Fridays and Sundays.",
    ],
    [
      { startMinute: 22 * 60, endMinute: 2 * 60 },
      "About every hour, on weekdays. The hours run past midnight.",
    ],
  ])("describes %j", (changes, expectedSentence) => {
    expect(describeSchedule({ ...DEFAULT_SCHEDULE, ...changes })).toBe(expectedSentence);
  });
});
