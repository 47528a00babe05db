import { useIsFocused } from "@react-navigation/native";
import { shallowEqual } from "react-redux";

import { useAppSelector } from "@/src/hooks/store";
import type { HistoryEntry } from "@/src/lib/records/historyEntry";
import { selectDayNumber } from "@/src/store/journey/selectors";

/** A tab stays mounted, so this keeps its last value until the screen is visible again. */
export function useHistoryWhileFocused(): { history: HistoryEntry[]; today: number } {
  const isFocused = useIsFocused();
  return useAppSelector(
    (state) => ({ history: state.history, today: selectDayNumber(state) }),
    (previous, next) => !isFocused || shallowEqual(previous, next),
  );
}
