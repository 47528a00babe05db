import type { ReviewService } from "@/src/services/reviewService";

/** The browser build is in no store. */
export function createReviewService(): ReviewService {
  return { getReviewUrl: () => null };
}
