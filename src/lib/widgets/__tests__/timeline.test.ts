import { HOUR_MS } from "@/src/constants/time";
import { createFormatters } from "@/src/lib/formatters";

import { createTimeline, getCaptionAt } from "../timeline";

const formatters = createFormatters({ languageTag: "en-GB", uses24HourClock: true });

function toTime(localTime: string): number {
  return new Date(localTime).getTime();
}

describe("createTimeline", () => {
  it("moves to the following call when a call is due", () => {
    const callTimes = [toTime("2027-01-11T12:20"), toTime("2027-01-11T10:05")];

    expect(createTimeline(callTimes, toTime("2027-01-11T08:00"), formatters)).toEqual([
      { startsAt: toTime("2027-01-11T08:00"), caption: "Next call at 10:05" },
      { startsAt: toTime("2027-01-11T10:05"), caption: "Next call at 12:20" },
      { startsAt: toTime("2027-01-11T12:20"), caption: "Here whenever you like" },
    ]);
  });

  it("changes the day's name at each midnight, across a daylight saving change", () => {
    const callTimes = [toTime("2027-03-29T10:05")];

    expect(createTimeline(callTimes, toTime("2027-03-27T20:00"), formatters)).toEqual([
      { startsAt: toTime("2027-03-27T20:00"), caption: "Next call Monday at 10:05" },
      { startsAt: toTime("2027-03-28T00:00"), caption: "Next call tomorrow at 10:05" },
      { startsAt: toTime("2027-03-29T00:00"), caption: "Next call at 10:05" },
      { startsAt: toTime("2027-03-29T10:05"), caption: "Here whenever you like" },
    ]);
  });

  it("gives the date of a call that is a week away", () => {
    const callTimes = [toTime("2027-01-18T10:05")];

    const [entry] = createTimeline(callTimes, toTime("2027-01-11T19:00"), formatters);

    expect(entry?.caption).toBe("Next call 18 Jan at 10:05");
  });

  it("announces no call when all calls are in the past", () => {
    expect(createTimeline([1000], 2000, formatters)).toEqual([
      { startsAt: 2000, caption: "Here whenever you like" },
    ]);
  });

  it("stops announcing calls after 31 entries", () => {
    const now = toTime("2027-01-11T00:00");
    const callTimes = Array.from({ length: 60 }, (_, index) => now + (index + 1) * HOUR_MS);

    expect(createTimeline(callTimes, now, formatters).slice(30)).toEqual([
      { startsAt: toTime("2027-01-12T06:00"), caption: "Next call at 07:00" },
      { startsAt: toTime("2027-01-12T07:00"), caption: "Here whenever you like" },
    ]);
  });
});

describe("getCaptionAt", () => {
  const timeline = [
    { startsAt: 100, caption: "first" },
    { startsAt: 200, caption: "second" },
  ];

  it.each([
    [99, "Here whenever you like"],
    [199, "first"],
    [200, "second"],
  ])("at %d returns '%s'", (time, expected) => {
    expect(getCaptionAt(timeline, time)).toBe(expected);
  });
});
