import { feelingSaved } from "@/src/store/slices/historySlice";
import type { ListenerContext } from "@/src/store/types";

import { tunePace } from "./thunks";

export function startPaceTuningListeners({ dispatch, startListening }: ListenerContext): void {
  startListening({
    actionCreator: feelingSaved,
    effect: ({ payload: feeling }) => dispatch(tunePace(feeling.sessionId)),
  });
}
