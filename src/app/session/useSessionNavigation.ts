import { type NavigationContainerRef, StackActions } from "@react-navigation/native";
import { useEffect } from "react";

import type { RootStackParamList } from "@/src/app/navigation/routes";
import { useAppSelector } from "@/src/hooks/store";

type Navigation = NavigationContainerRef<RootStackParamList>;

function getRouteNames(navigation: Navigation): string[] {
  return navigation.getRootState()?.routes.map((route) => route.name) ?? [];
}

function openSessionRoute(navigation: Navigation): void {
  const routeNames = getRouteNames(navigation);
  if (routeNames.includes("Session")) navigation.dispatch(StackActions.popTo("Session"));
  // Wind down's set-up is done with, so leaving the session returns to the screen before it.
  else if (routeNames.at(-1) === "WindDown") navigation.dispatch(StackActions.replace("Session"));
  else navigation.navigate("Session");
}

function closeSessionRoute(navigation: Navigation): void {
  const routeNames = getRouteNames(navigation);
  const index = routeNames.indexOf("Session");
  if (index > 0) navigation.dispatch(StackActions.pop(routeNames.length - index));
}

/** Keeps the `Session` route on the stack for as long as the store has a session to show. */
export function useSessionNavigation(navigation: Navigation | null): void {
  const sessionId = useAppSelector((state) => state.activeSession?.id);

  useEffect(() => {
    if (!navigation) return;
    if (sessionId) openSessionRoute(navigation);
    else closeSessionRoute(navigation);
  }, [navigation, sessionId]);
}
