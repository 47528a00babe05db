import Constants from "expo-constants";

import type { DeviceService } from "@/src/services/deviceService";

export function createDeviceService(): DeviceService {
  const { locale, hour12 } = new Intl.DateTimeFormat(undefined, {
    hour: "numeric",
  }).resolvedOptions();

  return {
    platform: "web",
    kind: "desktop",
    appVersion: Constants.expoConfig?.version ?? "",
    getLocale: () => ({ languageTag: locale, uses24HourClock: !hour12 }),
    async openUrl(url) {
      window.open(url, "_blank", "noopener");
    },
  };
}
