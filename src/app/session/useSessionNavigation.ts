import { type NavigationContainerRef, StackActions } from "@react-navigation/native";
import { useEffect, useState } from "react";

import type { RootStackParamList } from "@/src/app/navigation/routes";
import { useAppDispatch, useAppSelector } from "@/src/hooks/store";
import { useServices } from "@/src/hooks/useServices";
import { leaveSession } from "@/src/store/session/finishSession";

export type Navigation = NavigationContainerRef<RootStackParamList>;

const SOUND_START_TIMEOUT_MS = 120;

function getRouteNames(navigation: Navigation): string[] {
  return navigation.getRootState()?.routes.map((route) => route.name) ?? [];
}

function isSessionRouteOpen(navigation: Navigation): boolean {
  return getRouteNames(navigation).includes("Session");
}

function openSessionRoute(navigation: Navigation): void {
  if (isSessionRouteOpen(navigation)) {
    navigation.dispatch(StackActions.popTo("Session"));
  } else if (getRouteNames(navigation).at(-1) === "WindDown") {
    // Leaving the session skips Wind down's set-up.
    navigation.dispatch(StackActions.replace("Session"));
  } else {
    navigation.navigate("Session");
  }
}

function closeSessionRoute(navigation: Navigation): void {
  const routeNames = getRouteNames(navigation);
  const index = routeNames.indexOf("Session");
  if (index > 0) navigation.dispatch(StackActions.pop(routeNames.length - index));
}

/**
 * Returns the session's id once its sound has started, or after a short timeout. The player loads
 * on the main thread, which mounting the screen would block.
 */
function useStartedSessionId(): string | undefined {
  const { audio } = useServices();
  const sessionId = useAppSelector((state) => state.activeSession?.id);
  const [startedId, setStartedId] = useState(sessionId);

  useEffect(() => {
    if (!sessionId || sessionId === startedId) return;
    const timer = setTimeout(() => setStartedId(sessionId), SOUND_START_TIMEOUT_MS);
    const unsubscribe = audio.onTrackStatus(({ state }) => {
      if (state !== "starting") setStartedId(sessionId);
    });
    audio.refreshTrackStatus();
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [audio, sessionId, startedId]);

  if (!sessionId && startedId) setStartedId(undefined);
  return startedId;
}

/** Keeps the `Session` route on the stack for as long as the store has a session. */
export function useSessionNavigation(navigation: Navigation | null): void {
  const dispatch = useAppDispatch();
  const sessionId = useStartedSessionId();

  useEffect(() => {
    if (!navigation) return;
    if (!sessionId) return closeSessionRoute(navigation);

    openSessionRoute(navigation);
    // Android's back button removes the route without the store.
    return navigation.addListener("state", () => {
      if (!isSessionRouteOpen(navigation)) dispatch(leaveSession());
    });
  }, [dispatch, navigation, sessionId]);
}
