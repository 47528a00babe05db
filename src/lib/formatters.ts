export interface Locale {
  languageTag: string;
  uses24HourClock: boolean;
}

type Format = (time: number | Date) => string;

export interface Formatters {
  /** "14:05" or "2:05 PM". */
  formatTime: Format;
  /** Like `formatTime`, for minutes after midnight. */
  formatMinuteOfDay: (minuteOfDay: number) => string;
  /** "Monday". */
  formatWeekday: Format;
  /** "January". */
  formatMonth: Format;
  /** "4 January". */
  formatDate: Format;
  /** "4 January 2027". */
  formatDateWithYear: Format;
  /** "4 Jan". */
  formatShortDate: Format;
  /** "Monday 4 January". */
  formatLongDate: Format;
}

/** Constructing an `Intl.DateTimeFormat` is slow, so it waits for the first use. */
function createFormat(languageTag: string, options: Intl.DateTimeFormatOptions): Format {
  let dateTimeFormat: Intl.DateTimeFormat | undefined;
  return (time) => {
    dateTimeFormat ??= new Intl.DateTimeFormat(languageTag, options);
    return dateTimeFormat.format(time);
  };
}

export function createFormatters({ languageTag, uses24HourClock }: Locale): Formatters {
  // Names of days and months stand inside English sentences.
  const dateLanguageTag = languageTag.startsWith("en") ? languageTag : "en-GB";
  const formatTime = createFormat(languageTag, {
    hour: uses24HourClock ? "2-digit" : "numeric",
    minute: "2-digit",
    hourCycle: uses24HourClock ? "h23" : "h12",
  });

  return {
    formatTime,
    // No zone changes its offset on this date.
    formatMinuteOfDay: (minuteOfDay) => formatTime(new Date(2027, 0, 11, 0, minuteOfDay)),
    formatWeekday: createFormat(dateLanguageTag, { weekday: "long" }),
    formatMonth: createFormat(dateLanguageTag, { month: "long" }),
    formatDate: createFormat(dateLanguageTag, { day: "numeric", month: "long" }),
    formatDateWithYear: createFormat(dateLanguageTag, {
      day: "numeric",
      month: "long",
      year: "numeric",
    }),
    formatShortDate: createFormat(dateLanguageTag, { day: "numeric", month: "short" }),
    formatLongDate: createFormat(dateLanguageTag, {
      weekday: "long",
      day: "numeric",
      month: "long",
    }),
  };
}

/** "1 session", "2 sessions". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}
