import type { WindDownCountdown } from "@/src/lib/widgets/types";

/** Wind down's Live Activity on iPhone. Neither method rejects: a session does not depend on it. */
export interface LiveActivityService {
  /** Starts the activity, or updates the one that is shown. */
  show(countdown: WindDownCountdown): Promise<void>;
  /** Ends every activity, including one that a terminated process left behind. */
  end(): Promise<void>;
}
