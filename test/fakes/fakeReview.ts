import type { ReviewService } from "@/src/services/reviewService";

export function createFakeReview(reviewUrl: string | null = null): ReviewService {
  return { getReviewUrl: () => reviewUrl };
}
