import { type NavigationContainerRef, StackActions } from "@react-navigation/native";
import { useDeferredValue, useEffect } from "react";

import type { RootStackParamList } from "@/src/app/navigation/routes";
import { useAppDispatch, useAppSelector } from "@/src/hooks/store";
import { leaveSession } from "@/src/store/session/finishSession";

type Navigation = NavigationContainerRef<RootStackParamList>;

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

/** Keeps the `Session` route on the stack for exactly as long as the store has a session. */
export function useSessionNavigation(navigation: Navigation | null): void {
  const dispatch = useAppDispatch();
  // Deferred, so that the player starts before the navigator renders the new route.
  const sessionId = useDeferredValue(useAppSelector((state) => state.activeSession?.id));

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
