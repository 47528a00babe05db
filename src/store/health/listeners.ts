import { appForegrounded } from "@/src/store/actions";
import { sessionSaved } from "@/src/store/slices/historySlice";
import type { ListenerContext } from "@/src/store/types";

import { checkHealthPermission, reportHealthWriteFailure, writeHealthEntry } from "./thunks";

export function startHealthListeners({
  dispatch,
  getState,
  startListening,
}: ListenerContext): void {
  startListening({
    actionCreator: sessionSaved,
    async effect({ payload: session }, { condition, getOriginalState }) {
      const { history, preferences } = getOriginalState();
      if (!preferences.healthSync || !session.completed) return;
      const isRepeatedSave = history.some((entry) => entry.session.id === session.id);
      if (isRepeatedSave) return;

      const isWritten = await dispatch(writeHealthEntry(session));
      if (isWritten) return;
      // A toast would light up the dark Feeling or "Good night" screen.
      if (getState().activeSession) await condition((_action, state) => !state.activeSession);
      await dispatch(reportHealthWriteFailure());
    },
  });

  startListening({
    actionCreator: appForegrounded,
    async effect() {
      if (!getState().activeSession) await dispatch(checkHealthPermission());
    },
  });
}
