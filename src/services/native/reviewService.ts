import type { ReviewService } from "@/src/services/reviewService";

export function createReviewService(): ReviewService {
  return {};
}
