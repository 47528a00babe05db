export type ReviewService = object;
