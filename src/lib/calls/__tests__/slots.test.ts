import { getSlots } from "@/src/lib/calls/slots";
import { DEFAULT_SCHEDULE, type Schedule } from "@/src/lib/records/callSettings";
import { formatTime } from "@/test/calls";

function getDaySlots(date: string, changes: Partial<Schedule> = {}, answerTimes: string[] = []) {
  const answerMinutes = answerTimes.map((time) => +time.slice(0, 2) * 60 + +time.slice(3));
  const rules = { schedule: { ...DEFAULT_SCHEDULE, ...changes }, installId: "a", answerMinutes };
  return getSlots(rules, new Date(`${date}T00:00`).getTime());
}

function getBaseTimes(date: string, changes?: Partial<Schedule>) {
  return getDaySlots(date, changes).map(({ baseTime }) => formatTime(baseTime));
}

describe("getSlots", () => {
  it("centres each slot in an equal part of the window", () => {
    expect(getBaseTimes("2027-01-11")).toEqual(["10:07", "12:22", "14:37", "16:52"]);
  });

  it("has no slots on a weekday that is not chosen", () => {
    expect(getDaySlots("2027-01-16")).toEqual([]);
  });

  it("varies the jitter from day to day", () => {
    const [monday, tuesday] = ["2027-01-11", "2027-01-12"].map((date) =>
      getDaySlots(date).map(({ time }) => formatTime(time)),
    );

    expect(monday).not.toEqual(tuesday);
  });
});

describe("getSlots across daylight saving", () => {
  const sundayNight = { startMinute: 60, endMinute: 240, perDay: 3, weekdays: [0] };

  it.each([
    ["2027-03-28", "2027-03-28T01:00+01:00", "2027-03-28T04:00+02:00"],
    ["2027-10-31", "2027-10-31T01:00+02:00", "2027-10-31T04:00+01:00"],
  ])("keeps 3 calls inside 01:00 to 04:00 and 20 minutes apart on %s", (date, start, end) => {
    const [first, second, third] = getDaySlots(date, sundayNight).map(({ time }) => time);

    expect(first).toBeGreaterThanOrEqual(Date.parse(start));
    expect(second! - first!).toBeGreaterThanOrEqual(1_200_000);
    expect(third! - second!).toBeGreaterThanOrEqual(1_200_000);
    expect(third).toBeLessThan(Date.parse(end));
  });

  it("ends a window at the jump if its end time does not exist", () => {
    const baseTimes = getBaseTimes("2027-03-28", { ...sundayNight, endMinute: 150 });

    expect(baseTimes).toEqual(["01:10", "01:30", "01:50"]);
  });

  it("has fewer slots if the lost hour leaves no room for all", () => {
    const baseTimes = getBaseTimes("2027-03-28", {
      ...sundayNight,
      startMinute: 100,
      endMinute: 180,
    });

    expect(baseTimes).toEqual(["01:50"]);
  });
});

describe("getSlots with adaptive timing", () => {
  function getMovedSlots(answerTimes: string[], changes?: Partial<Schedule>) {
    return getDaySlots("2027-01-11", changes, answerTimes)
      .filter(({ usualAnswerMinute }) => usualAnswerMinute !== null)
      .map(({ time, usualAnswerMinute }) => [formatTime(time), usualAnswerMinute]);
  }

  it("moves a slot to the median of the answers near it", () => {
    expect(getMovedSlots(["09:50", "10:25", "10:30"])).toEqual([["10:25", 625]]);
  });

  it("moves a slot by at most 30 minutes", () => {
    expect(getMovedSlots(["09:10", "13:20"])).toEqual([
      ["09:37", 550],
      ["12:52", 800],
    ]);
  });

  it("ignores an answer more than 60 minutes from each slot", () => {
    expect(getMovedSlots(["11:08"])).toEqual([]);
  });

  it("finds an answer on the other side of midnight", () => {
    const lateEvening = { startMinute: 22 * 60 + 40, endMinute: 60, perDay: 1 };

    expect(getMovedSlots(["00:10"], lateEvening)).toEqual([["00:10", 10]]);
  });
});
