import * as fc from "fast-check";

import { DAY_MS, MINUTE_MS } from "@/src/constants/time";
import { getCallDay, getMinuteOfDay } from "@/src/lib/calls/callWindow";
import { planCalls, type PlanRequest } from "@/src/lib/calls/planCalls";
import { getSlots } from "@/src/lib/calls/slots";
import { shiftDay } from "@/src/lib/localTime";
import type { Call } from "@/src/lib/records/call";
import { setTimeZone } from "@/test/timeZone";

// Lord Howe shifts by 30 minutes, Santiago at midnight, and Kathmandu is 45 minutes off the hour.
const TIME_ZONES = [
  "Europe/Berlin",
  "America/New_York",
  "America/Santiago",
  "Australia/Lord_Howe",
  "Asia/Kathmandu",
];

const YEAR_START = Date.parse("2027-01-01T00:00Z");

const minuteArbitrary = fc.integer({ min: 0, max: 1439 });

const scheduleArbitrary = fc.integer({ min: 1, max: 12 }).chain((perDay) =>
  fc
    .record({
      startMinute: minuteArbitrary,
      windowMinutes: fc.integer({ min: perDay * 20, max: 1439 }),
      weekdays: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
    })
    .map(({ startMinute, windowMinutes, weekdays }) => ({
      startMinute,
      endMinute: (startMinute + windowMinutes) % 1440,
      perDay,
      weekdays,
    })),
);

const rulesArbitrary = fc.record({
  schedule: scheduleArbitrary,
  installId: fc.uuid(),
  answerMinutes: fc.array(minuteArbitrary, { maxLength: 30 }),
});

const caseArbitrary = fc.record({
  timeZone: fc.constantFrom(...TIME_ZONES),
  rules: rulesArbitrary,
  now: fc.noBias(fc.integer({ min: YEAR_START, max: YEAR_START + 365 * DAY_MS })),
  pendingLimit: fc.constantFrom(50, 64),
});

type TestRequest = PlanRequest & { rules: NonNullable<PlanRequest["rules"]> };

function checkProperty(assert: (calls: Call[], request: TestRequest) => void) {
  const property = fc.property(caseArbitrary, ({ timeZone, ...fields }) => {
    setTimeZone(timeZone);
    let idCount = 0;
    const request = { ...fields, calls: [], pausedDay: null, createId: () => `${idCount++}` };
    assert(planCalls(request).calls, request);
  });
  fc.assert(property, { seed: 2027, numRuns: 400 });
}

function getGaps(calls: Call[]) {
  return calls.slice(1).map((call, index) => call.scheduledAt - calls[index]!.scheduledAt);
}

function changesOffsetNear(time: number) {
  const [before, after] = [time - 2 * DAY_MS, time + 2 * DAY_MS].map((each) => new Date(each));
  return before!.getTimezoneOffset() !== after!.getTimezoneOffset();
}

describe("planCalls, for any valid settings, zone and date", () => {
  it("fills the pending limit except for two snoozes and the final notification", () => {
    checkProperty((calls, { pendingLimit }) => expect(calls).toHaveLength(pendingLimit - 3));
  });

  it("plans nothing in the past", () => {
    checkProperty((calls, { now }) => expect(calls[0]!.scheduledAt).toBeGreaterThan(now));
  });

  it("keeps calls at least 20 minutes apart", () => {
    checkProperty((calls) =>
      expect(Math.min(...getGaps(calls))).toBeGreaterThanOrEqual(20 * MINUTE_MS),
    );
  });

  it("keeps each call inside the hours of a chosen weekday", () => {
    checkProperty((calls, { rules: { schedule } }) => {
      const windowMinutes = (schedule.endMinute - schedule.startMinute + 1440) % 1440;
      const outsideCalls = calls.filter(({ scheduledAt }) => {
        const minute = getMinuteOfDay(scheduledAt);
        const weekday =
          (new Date(scheduledAt).getDay() + (minute < schedule.startMinute ? 6 : 0)) % 7;
        const isInHours = (minute - schedule.startMinute + 1440) % 1440 < windowMinutes;
        return !isInHours || !schedule.weekdays.includes(weekday);
      });
      expect(outsideCalls).toEqual([]);
    });
  });

  it("moves a call from its base time by at most 10 minutes, or 30 with adaptive timing", () => {
    checkProperty((calls, { rules }) => {
      const shifts = calls.map((call) => Math.abs(call.scheduledAt - call.baseTime!) / MINUTE_MS);
      expect(Math.max(...shifts)).toBeLessThanOrEqual(rules.answerMinutes.length > 0 ? 30 : 10);
    });
  });

  it("plans `perDay` calls on each whole day without a change of offset", () => {
    checkProperty((calls, { rules: { schedule } }) => {
      const days = calls.map(({ scheduledAt }) => getCallDay(schedule, scheduledAt));
      const wholeDays = [...new Set(days)].slice(1, -1).filter((day) => !changesOffsetNear(day));
      const counts = wholeDays.map((day) => days.filter((each) => each === day).length);
      expect(new Set(counts)).toEqual(new Set([schedule.perDay]));
    });
  });

  it("changes no id or time when it plans again later", () => {
    checkProperty((calls, request) => {
      const now = calls[0]!.scheduledAt + MINUTE_MS;
      const laterCalls = planCalls({ ...request, calls, now }).calls;
      expect(laterCalls.slice(1, calls.length)).toEqual(calls.slice(1));
    });
  });
});

it.each(TIME_ZONES)("keeps slots inside the hours on each day of a year in %s", (timeZone) => {
  setTimeZone(timeZone);
  const schedule = {
    startMinute: 1380,
    endMinute: 240,
    perDay: 12,
    weekdays: [0, 1, 2, 3, 4, 5, 6],
  };
  const rules = { schedule, installId: "a", answerMinutes: [] };

  const minutes = Array.from({ length: 365 }, (_, index) => shiftDay(YEAR_START, index))
    .flatMap((day) => getSlots(rules, day))
    .map(({ time }) => getMinuteOfDay(time));

  expect(minutes).toHaveLength(365 * 12);
  expect(minutes.filter((minute) => minute >= 240 && minute < 1380)).toEqual([]);
});
