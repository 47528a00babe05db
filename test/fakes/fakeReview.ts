import type { ReviewService } from "@/src/services/reviewService";

export function createFakeReview(): ReviewService {
  return {};
}
