import { AppState } from "react-native";

import type { LifecycleService } from "@/src/services/lifecycleService";

export function createLifecycleService(): LifecycleService {
  return {
    isForeground: () => AppState.currentState === "active",
    onChange(listener) {
      AppState.addEventListener("change", (appState) => listener(appState === "active"));
    },
  };
}
