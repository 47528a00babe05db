import type { NavigationContainerRef } from "@react-navigation/native";

import type { RootStackParamList } from "@/src/app/navigation/routes";

export function useSessionNavigation(
  _navigation: NavigationContainerRef<RootStackParamList> | null,
): void {}
