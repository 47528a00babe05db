import { addEventListener, clearInitialURL, getLinkingURL } from "expo-linking";
import { AppState } from "react-native";

import type { LinkService } from "@/src/services/linkService";

/**
 * expo-linking stores the latest URL natively, whether it came from the system or from an App
 * Intent. Reading and clearing that value delivers each link once, also when it arrived before
 * JavaScript started or when Android recreated the activity without a `url` event.
 */
export function createLinkService(): LinkService {
  return {
    onLink(listener) {
      function deliverPendingLink(): void {
        const url = getLinkingURL();
        // A session can start its audio only in the foreground.
        if (url && AppState.currentState === "active") {
          clearInitialURL();
          listener(url);
        }
      }

      addEventListener("url", deliverPendingLink);
      AppState.addEventListener("change", deliverPendingLink);
      deliverPendingLink();
    },
  };
}
