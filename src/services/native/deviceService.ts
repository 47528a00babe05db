import Constants from "expo-constants";
import { DeviceType, deviceType } from "expo-device";
import { openURL } from "expo-linking";
import { getCalendars, getLocales } from "expo-localization";
import { Platform } from "react-native";

import type { DeviceService } from "@/src/services/deviceService";

function getDeviceKind(): DeviceService["kind"] {
  if (deviceType === DeviceType.DESKTOP) return "desktop";
  return deviceType === DeviceType.TABLET ? "tablet" : "phone";
}

export function createDeviceService(): DeviceService {
  return {
    platform: Platform.OS === "ios" ? "ios" : "android",
    kind: getDeviceKind(),
    appVersion: Constants.expoConfig?.version ?? "",
    getLocale: () => ({
      languageTag: getLocales()[0].languageTag,
      uses24HourClock: getCalendars()[0].uses24hourClock ?? true,
    }),
    async openUrl(url) {
      await openURL(url);
    },
  };
}
