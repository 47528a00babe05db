import { getWinterSeason, isWinter } from "@/src/lib/season/winter";
import { setTimeZone } from "@/test/timeZone";

it.each([
  "Australia/Sydney",
  "America/Argentina/Buenos_Aires",
  "America/Buenos_Aires",
  "Africa/Johannesburg",
  "Asia/Jakarta",
  "Pacific/Enderbury",
  "NZ",
])("has winter from June to August in %s", (timeZone) => {
  expect(getWinterSeason(timeZone).label).toBe("June to August");
});

it.each(["Europe/Berlin", "Pacific/Honolulu", "America/Bogota", "Africa/Kampala", "UTC", ""])(
  "has winter from December to February in %j",
  (timeZone) => {
    expect(getWinterSeason(timeZone).label).toBe("December to February");
  },
);

it.each([
  ["Europe/Berlin", "2026-11-30T23:59", false],
  ["Europe/Berlin", "2026-12-01T00:00", true],
  ["Europe/Berlin", "2028-02-29T23:59", true],
  ["Europe/Berlin", "2028-03-01T00:00", false],
  ["Australia/Sydney", "2027-01-11T08:00", false],
  ["Australia/Sydney", "2027-06-01T00:00", true],
  ["Australia/Sydney", "2027-08-31T23:59", true],
  ["Australia/Sydney", "2027-09-01T00:00", false],
])("in %s at %s local time, isWinter is %s", (timeZone, localTime, expected) => {
  setTimeZone(timeZone);

  expect(isWinter(Date.parse(localTime), timeZone)).toBe(expected);
});
