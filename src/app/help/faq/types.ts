import type { DeviceService } from "@/src/services/deviceService";

/** `mac` is the iPad build on a Mac. */
export type FaqPlatform = "iphone" | "ipad" | "mac" | "android" | "browser";

export interface FaqEntry {
  question: string;
  /** Absent if the entry applies to each platform. */
  platforms?: FaqPlatform[];
  answer?: string;
  /** Numbered, after `answer`. */
  steps?: string[];
}

export type FaqDevice = Pick<DeviceService, "platform" | "kind">;
