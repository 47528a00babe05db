import { type NavigationContainerRef, StackActions } from "@react-navigation/native";
import { useEffect } from "react";

import type { RootStackParamList } from "@/src/app/navigation/routes";
import { useAppDispatch, useAppSelector } from "@/src/hooks/store";
import { selectIsOnboarded } from "@/src/store/selectors/common";
import { linkHandled } from "@/src/store/slices/pendingLinkSlice";

/** Opens the screen that a link asks for. The store follows links that start a session. */
export function useLinkNavigation(
  navigation: NavigationContainerRef<RootStackParamList> | null,
): void {
  const dispatch = useAppDispatch();
  const link = useAppSelector((state) => state.pendingLink);
  const canOpenHome = useAppSelector(
    (state) => selectIsOnboarded(state) && state.activeSession === null,
  );

  useEffect(() => {
    if (navigation === null || link === null || link.type === "start") return;

    dispatch(linkHandled());
    if (link.type === "privacy") {
      navigation.navigate("Privacy");
    } else if (canOpenHome) {
      navigation.dispatch(StackActions.popTo("Tabs", { screen: "Home" }));
    }
  }, [canOpenHome, dispatch, link, navigation]);
}
