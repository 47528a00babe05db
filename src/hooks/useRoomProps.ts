import type { Appearance } from "@/src/constants/appearance";
import { isNightTime } from "@/src/lib/greeting";
import { selectNow } from "@/src/store/selectors/common";
import { selectAppearance } from "@/src/store/selectors/effectiveSettings";

import { useAppSelector } from "./store";

/** The user's cat and room, lit for the current local time. */
export function useRoomProps(): { appearance: Appearance; isNight: boolean } {
  const appearance = useAppSelector(selectAppearance);
  const isNight = useAppSelector((state) => isNightTime(selectNow(state)));
  return { appearance, isNight };
}
