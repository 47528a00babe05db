import { SOUTHERN_ZONES } from "./southernZones.generated";

const NORTHERN_WINTER = { monthIndexes: [11, 0, 1], label: "December to February" };
const SOUTHERN_WINTER = { monthIndexes: [5, 6, 7], label: "June to August" };

/** A zone without a location, such as UTC, counts as northern. */
export function getWinterSeason(timeZone: string): { monthIndexes: number[]; label: string } {
  return SOUTHERN_ZONES.includes(timeZone) ? SOUTHERN_WINTER : NORTHERN_WINTER;
}

/** `timeZone` is the device's zone, in which the month of `now` is read. */
export function isWinter(now: number, timeZone: string): boolean {
  return getWinterSeason(timeZone).monthIndexes.includes(new Date(now).getMonth());
}
