import type { WindDownCountdown } from "@/src/lib/widgets/types";
import type { LiveActivityService } from "@/src/services/liveActivityService";

export function createFakeLiveActivity() {
  let shownCountdown: WindDownCountdown | null = null;

  const service: LiveActivityService = {
    async show(countdown) {
      shownCountdown = countdown;
    },
    async end() {
      shownCountdown = null;
    },
  };

  return { ...service, getCountdown: () => shownCountdown };
}
