import { CALL_ENTRIES } from "./callEntries";
import { PLUS_ENTRIES } from "./plusEntries";
import { SHORTCUT_ENTRIES } from "./shortcutEntries";
import { SESSION_ENTRIES } from "./sessionEntries";
import { SYNC_ENTRIES } from "./syncEntries";
import type { FaqDevice, FaqEntry, FaqPlatform } from "./types";

const ENTRIES_BY_TOPIC = {
  Calls: CALL_ENTRIES,
  Sessions: SESSION_ENTRIES,
  Shortcuts: SHORTCUT_ENTRIES,
  Sync: SYNC_ENTRIES,
  Plus: PLUS_ENTRIES,
};

export type FaqTopic = keyof typeof ENTRIES_BY_TOPIC;

export const FAQ_TOPICS = Object.keys(ENTRIES_BY_TOPIC) as FaqTopic[];

const APPLE_PLATFORMS = { phone: "iphone", tablet: "ipad", desktop: "mac" } as const;

function getFaqPlatform({ platform, kind }: FaqDevice): FaqPlatform {
  if (platform === "ios") return APPLE_PLATFORMS[kind];
  return platform === "web" ? "browser" : "android";
}

export function getFaqEntries(topic: FaqTopic, device: FaqDevice): FaqEntry[] {
  const platform = getFaqPlatform(device);
  return ENTRIES_BY_TOPIC[topic].filter(({ platforms }) => platforms?.includes(platform) ?? true);
}
