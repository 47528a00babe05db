// The iOS implementation. Android's is liveActivityService.android.ts.
import { DeviceType, deviceType } from "expo-device";
import { createLiveActivity } from "expo-widgets";

import { createTaskQueue } from "@/src/lib/createTaskQueue";
import type { WindDownCountdown } from "@/src/lib/widgets/types";
import type { LiveActivityService } from "@/src/services/liveActivityService";
import { DARK_COLORS, WIND_DOWN_COLORS } from "@/src/ui/styles/colors";
import { CAT_IMAGES } from "@/src/widgets/images";
import { WindDownActivity } from "@/src/widgets/ios/WindDownActivity";

import { shareImage } from "./sharedImages";

const COLORS = {
  background: WIND_DOWN_COLORS.background,
  tile: DARK_COLORS.surfaceVariant,
  text: DARK_COLORS.onSurface,
  accent: DARK_COLORS.primary,
};

export function createLiveActivityService(): LiveActivityService {
  // When the iPad app runs on a Mac, a call to ActivityKit crashes the process.
  if (deviceType === DeviceType.DESKTOP) return { show: async () => {}, end: async () => {} };

  const factory = createLiveActivity("WindDown", WindDownActivity);
  const enqueueTask = createTaskQueue();

  /** Operations run in order, so that a slow start cannot outlive the end that follows it. */
  function enqueueOperation(operation: () => Promise<void>): Promise<void> {
    // ActivityKit throws when the user has turned Live Activities off or the app is not active.
    return enqueueTask(operation).catch(() => {});
  }

  async function showActivity({ breed, ...countdown }: WindDownCountdown): Promise<void> {
    const faceImage = await shareImage(CAT_IMAGES[breed].face);
    const props = { ...countdown, faceImage, colors: COLORS };
    const staleDate = countdown.pausedAt === null ? new Date(countdown.endsAt) : undefined;
    const [activity] = factory.getInstances();
    if (activity === undefined) {
      factory.start(props, undefined, staleDate);
    } else {
      await activity.update(props, staleDate);
    }
  }

  async function endActivities(): Promise<void> {
    await Promise.all(factory.getInstances().map((activity) => activity.end("immediate")));
  }

  return {
    show: (countdown) => enqueueOperation(() => showActivity(countdown)),
    end: () => enqueueOperation(endActivities),
  };
}
