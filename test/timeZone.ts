import { runInThisContext } from "node:vm";

/** Sets the zone of `Date` and `Intl` until the next test. */
export function setTimeZone(timeZone: string) {
  // Jest gives each test file a copy of `process`. Only the original resets the zone cache of V8.
  runInThisContext("process").env.TZ = timeZone;
}
