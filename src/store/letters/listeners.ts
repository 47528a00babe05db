import { isAnyOf } from "@reduxjs/toolkit";

import { appForegrounded, recordsMerged } from "@/src/store/actions";
import { catAdopted } from "@/src/store/slices/catSlice";
import { environmentRefreshed } from "@/src/store/slices/environmentSlice";
import type { ListenerContext } from "@/src/store/types";

import { selectLastDueWeek } from "./selectors";
import { generateLetters } from "./thunks";

export function startLetterListeners({
  dispatch,
  getState,
  startListening,
}: ListenerContext): void {
  startListening({
    matcher: isAnyOf(appForegrounded, catAdopted),
    effect: () => dispatch(generateLetters()),
  });

  // Two devices that each have a session which never syncs would otherwise answer each other's
  // letter without end.
  startListening({
    actionCreator: recordsMerged,
    effect(_action, { getOriginalState }) {
      const hasHistoryChanged = getState().history !== getOriginalState().history;
      dispatch(generateLetters({ winsTie: hasHistoryChanged }));
    },
  });

  // Monday 08:00 in an open app.
  startListening({
    predicate: (action, state, previousState) =>
      environmentRefreshed.match(action) &&
      selectLastDueWeek(state) !== selectLastDueWeek(previousState),
    effect: () => dispatch(generateLetters()),
  });
}
