import { isAnyOf } from "@reduxjs/toolkit";

import type { LinkSession } from "@/src/constants/links";
import { parseLink } from "@/src/lib/links/parseLink";
import type { Session } from "@/src/lib/records/session";
import { refreshEnvironment } from "@/src/store/lifecycle/thunks";
import { loadStorage } from "@/src/store/persistence/thunks";
import { selectIsOnboarded } from "@/src/store/selectors/common";
import { startSession } from "@/src/store/session/startSession";
import { onboardingCompleted } from "@/src/store/slices/installSlice";
import { linkHandled, linkReceived } from "@/src/store/slices/pendingLinkSlice";
import { storageLoaded } from "@/src/store/slices/storageSlice";
import type { AppThunk, ListenerContext } from "@/src/store/types";

const SESSION_REQUESTS: Record<LinkSession, Pick<Session, "kind" | "quickPreset">> = {
  "three-breaths": { kind: "threeBreaths", quickPreset: null },
  "before-a-call": { kind: "quick", quickPreset: "beforeCall" },
  "cant-sleep": { kind: "quick", quickPreset: "cantSleep" },
  "screen-break": { kind: "quick", quickPreset: "screenBreak" },
  "between-tasks": { kind: "quick", quickPreset: "betweenTasks" },
  "wind-down": { kind: "windDown", quickPreset: null },
};

/** Links that open a screen are left for `useLinkNavigation`. */
function followStartLink(): AppThunk {
  return (dispatch, getState) => {
    const link = getState().pendingLink;
    if (link?.type !== "start" || !selectIsOnboarded(getState())) return;

    dispatch(linkHandled());
    // Plus can have expired while the app was suspended.
    dispatch(refreshEnvironment());
    dispatch(startSession({ ...SESSION_REQUESTS[link.session], source: link.source }));
  };
}

export function startLinkListeners({ dispatch, services, startListening }: ListenerContext): void {
  startListening({
    matcher: isAnyOf(linkReceived, storageLoaded, onboardingCompleted),
    async effect() {
      // The wait also lets the same foreground event finish a session that ended while locked.
      if (await dispatch(loadStorage())) dispatch(followStartLink());
    },
  });

  services.links.onLink((url) => dispatch(linkReceived(parseLink(url))));
}
