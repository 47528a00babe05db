import type { Locale } from "@/src/lib/formatters";

export interface DeviceService {
  /** The iPad build on a Mac is platform `ios` and kind `desktop`. */
  platform: "ios" | "android" | "web";
  kind: "phone" | "tablet" | "desktop";
  appVersion: string;
  getLocale(): Locale;
  openUrl(url: string): Promise<void>;
}
