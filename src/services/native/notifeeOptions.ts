import {
  AlarmType,
  AndroidCategory,
  type AndroidChannel,
  AndroidImportance,
  AndroidVisibility,
  type IOSNotificationCategory,
  type Notification,
  type TimestampTrigger,
  TriggerType,
} from "@notifee/react-native";

import {
  CALL_SOUND_FILE_NAMES,
  CALL_SOUND_LABELS,
  CALL_SOUNDS,
  type CallSound,
} from "@/src/constants/sounds";
import { ANSWER_TIMEOUT_MS } from "@/src/lib/calls/callState";
import { ANSWER_LABEL, type CallNotification, SNOOZE_LABEL } from "@/src/lib/calls/notifications";

export const SNOOZE_ACTION_ID = "snooze";
const ANSWER_ACTION_ID = "answer";

/** A channel's sound is immutable. Increase this when a sound's file name or a channel changes. */
const CHANNEL_VERSION = 1;

const ACCENT_COLOR = "#AE4B29";

export const CALL_CATEGORY: IOSNotificationCategory = {
  id: "call",
  actions: [
    { id: ANSWER_ACTION_ID, title: ANSWER_LABEL, foreground: true },
    { id: SNOOZE_ACTION_ID, title: SNOOZE_LABEL },
  ],
};

export function getChannelId(sound: CallSound): string {
  return `calls-${sound}-v${CHANNEL_VERSION}`;
}

/** Notifee rejects some options that are present but undefined. Without `sound`, it plays none. */
function getAndroidSound(sound: CallSound): { sound?: string } {
  return sound === "silent" ? {} : { sound: CALL_SOUND_FILE_NAMES[sound] };
}

function getIosSound(sound: CallSound, usesSystemSound: boolean): { sound?: string } {
  if (sound === "silent") return {};
  return { sound: usesSystemSound ? "default" : `${CALL_SOUND_FILE_NAMES[sound]}.wav` };
}

export const CHANNELS = CALL_SOUNDS.map((sound): AndroidChannel => ({
  id: getChannelId(sound),
  name: `Calls: ${CALL_SOUND_LABELS[sound]}`,
  importance: AndroidImportance.HIGH,
  vibration: sound !== "silent",
  ...getAndroidSound(sound),
}));

export function createNotifeeNotification(
  { id, title, body, sound, isCall, fingerprint }: CallNotification,
  usesSystemSound: boolean,
): Notification {
  return {
    id,
    title,
    body,
    data: { kind: isCall ? "call" : "final", fingerprint },
    android: {
      channelId: getChannelId(sound),
      smallIcon: "notification_icon",
      color: ACCENT_COLOR,
      category: AndroidCategory.REMINDER,
      visibility: AndroidVisibility.PUBLIC,
      showTimestamp: true,
      pressAction: { id: "default", launchActivity: "default" },
      ...(isCall && {
        timeoutAfter: ANSWER_TIMEOUT_MS,
        actions: [
          { title: ANSWER_LABEL, pressAction: { id: ANSWER_ACTION_ID, launchActivity: "default" } },
          { title: SNOOZE_LABEL, pressAction: { id: SNOOZE_ACTION_ID } },
        ],
      }),
    },
    ios: {
      // "timeSensitive" would break through a Focus.
      interruptionLevel: "active",
      threadId: "calls",
      ...getIosSound(sound, usesSystemSound),
      ...(isCall && { categoryId: CALL_CATEGORY.id }),
    },
  };
}

/** Notifee drops an exact alarm without an error if the app lacks the permission for it. */
export function getAlarmType(canUseExactAlarms: boolean): AlarmType {
  return canUseExactAlarms
    ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
}

export function createTrigger(timestamp: number, alarmType: AlarmType): TimestampTrigger {
  return { type: TriggerType.TIMESTAMP, timestamp, alarmManager: { type: alarmType } };
}
