import { storeUrl } from "expo-store-review";
import { Platform } from "react-native";

import type { ReviewService } from "@/src/services/reviewService";

/** Both stores forbid `requestReview` behind a button, because they may show nothing for it. */
export function createReviewService(): ReviewService {
  return {
    getReviewUrl() {
      const url = storeUrl();
      if (!url) return null;
      if (Platform.OS !== "ios") return url;
      return `${url}${url.includes("?") ? "&" : "?"}action=write-review`;
    },
  };
}
