import { getLocalDayNumber } from "@/src/lib/journey/calendar";
import { selectNow } from "@/src/store/selectors/common";
import type { RootState } from "@/src/store/types";

/** The day number of the device's date. It changes at midnight, not on each minute's tick. */
export function selectDayNumber(state: RootState): number {
  return getLocalDayNumber(selectNow(state));
}
