export interface ReviewService {
  /** The store page for writing a review, or `null` if the app's configuration names none. */
  getReviewUrl(): string | null;
}
