import type { DeviceService } from "@/src/services/deviceService";

export function createFakeDevice(overrides: Partial<DeviceService> = {}) {
  const openedUrls: string[] = [];
  const service: DeviceService = {
    platform: "ios",
    kind: "phone",
    appVersion: "1.0.0",
    getLocale: () => ({ languageTag: "en-GB", uses24HourClock: true }),
    openUrl: async (url) => void openedUrls.push(url),
    ...overrides,
  };
  return { ...service, openedUrls };
}
