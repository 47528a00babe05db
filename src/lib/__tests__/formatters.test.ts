import { createFormatters } from "../formatters";

const AFTERNOON = Date.parse("2027-01-04T14:05:00+01:00");

it("follows the 24-hour setting over the locale's default", () => {
  const { formatTime } = createFormatters({ languageTag: "en-US", uses24HourClock: true });

  expect(formatTime(AFTERNOON)).toBe("14:05");
});

it("follows the 12-hour setting over the locale's default", () => {
  const { formatTime } = createFormatters({ languageTag: "en-GB", uses24HourClock: false });

  expect(formatTime(AFTERNOON)).toMatch(/^2:05\spm$/);
});

it("formats midnight as 00:00 on a 24-hour clock", () => {
  const { formatMinuteOfDay } = createFormatters({ languageTag: "en-US", uses24HourClock: true });

  expect(formatMinuteOfDay(0)).toBe("00:00");
});

it("names months in English on a device in another language", () => {
  const { formatDate } = createFormatters({ languageTag: "de-DE", uses24HourClock: true });

  expect(formatDate(AFTERNOON)).toBe("4 January");
});
