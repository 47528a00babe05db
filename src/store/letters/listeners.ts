import { isAnyOf } from "@reduxjs/toolkit";

import { appForegrounded, recordsMerged } from "@/src/store/actions";
import { catAdopted } from "@/src/store/slices/catSlice";
import { environmentRefreshed } from "@/src/store/slices/environmentSlice";
import type { ListenerContext } from "@/src/store/types";

import { selectLastDueWeek } from "./selectors";
import { generateLetters } from "./thunks";

export function startLetterListeners({ dispatch, startListening }: ListenerContext): void {
  startListening({
    matcher: isAnyOf(appForegrounded, recordsMerged, catAdopted),
    effect: () => dispatch(generateLetters()),
  });

  // Monday 08:00 in an open app.
  startListening({
    predicate: (action, state, previousState) =>
      environmentRefreshed.match(action) &&
      selectLastDueWeek(state) !== selectLastDueWeek(previousState),
    effect: () => dispatch(generateLetters()),
  });
}
