import notifee, {
  type AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  type Event,
  EventType,
  IOSNotificationSetting,
  type NotificationSettings,
} from "@notifee/react-native";
import { DeviceType, deviceType } from "expo-device";
import { openSettings as openAppSettings } from "expo-linking";
import { AppState, Platform } from "react-native";

import type { CallSound } from "@/src/constants/sounds";
import type {
  DeliveryIssue,
  PushEvent,
  PushListener,
  PushPermission,
  PushService,
} from "@/src/services/pushService";

import {
  CALL_CATEGORY,
  CHANNELS,
  createNotifeeNotification,
  createTrigger,
  getAlarmType,
  getChannelId,
  SNOOZE_ACTION_ID,
} from "./notifeeOptions";

const IS_ANDROID = Platform.OS === "android";
const PENDING_LIMIT = IS_ANDROID ? 50 : 64;

function toPermission({ authorizationStatus }: NotificationSettings): PushPermission {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return "undetermined";
  return authorizationStatus === AuthorizationStatus.DENIED ? "denied" : "granted";
}

function toPushEvent({ type, detail: { notification, pressAction } }: Event): PushEvent | null {
  const id = notification?.id;
  if (id === undefined || notification?.data?.kind !== "call") return null;
  if (type === EventType.DELIVERED) {
    return { type: "delivered", id, channelId: notification.android?.channelId };
  }
  if (type !== EventType.PRESS && type !== EventType.ACTION_PRESS) return null;
  return { type: pressAction?.id === SNOOZE_ACTION_ID ? "snoozed" : "answered", id };
}

function subscribeToEvents(listener: PushListener): void {
  async function handleEvent(event: Event): Promise<void> {
    const pushEvent = toPushEvent(event);
    if (pushEvent) await listener(pushEvent);
  }

  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(handleEvent);
  // The same press normally arrives as an event too, so a failure here loses nothing.
  notifee
    .getInitialNotification()
    .then((detail) => detail && handleEvent({ type: EventType.PRESS, detail }))
    .catch(() => {});
}

async function canUseExactAlarms(): Promise<boolean> {
  const { android } = await notifee.getNotificationSettings();
  return android.alarm !== AndroidNotificationSetting.DISABLED;
}

async function getIosIssues(sound: CallSound): Promise<DeliveryIssue[]> {
  const { ios } = await notifee.getNotificationSettings();
  return sound !== "silent" && ios.sound === IOSNotificationSetting.DISABLED ? ["soundOff"] : [];
}

async function getAndroidIssues(sound: CallSound): Promise<DeliveryIssue[]> {
  const issues: DeliveryIssue[] = [];
  const channel = await notifee.getChannel(getChannelId(sound));
  const isMuted = (channel?.importance ?? AndroidImportance.HIGH) < AndroidImportance.DEFAULT;
  if (channel?.blocked) issues.push("channelBlocked");
  else if (isMuted && sound !== "silent") issues.push("soundOff");
  if (!(await canUseExactAlarms())) issues.push("inexactAlarms");
  if (await notifee.isBatteryOptimizationEnabled()) issues.push("batteryRestricted");
  return issues;
}

function openSettings(subject: DeliveryIssue | "permission", sound: CallSound): Promise<void> {
  if (!IS_ANDROID) return openAppSettings();
  if (subject === "inexactAlarms") return notifee.openAlarmPermissionSettings();
  if (subject === "batteryRestricted") return notifee.openBatteryOptimizationSettings();
  if (subject === "permission") return notifee.openNotificationSettings();
  return notifee.openNotificationSettings(getChannelId(sound));
}

export function createPushService(): PushService {
  const usesSystemSound = deviceType === DeviceType.DESKTOP;
  /** The ids that this process has scheduled. */
  const scheduledIds = new Set<string>();
  let isConfigured = false;

  /** Each of the two calls does nothing on the other platform. */
  async function configure(): Promise<void> {
    if (isConfigured) return;
    await notifee.createChannels(CHANNELS);
    await notifee.setNotificationCategories([CALL_CATEGORY]);
    isConfigured = true;
  }

  /**
   * On Android, Notifee lists the rows of its database. A force stop removes the alarms and leaves
   * the rows, so the first run in the foreground trusts only what this process has scheduled.
   */
  function isAlarmSet(id: string, storedType: unknown, alarmType: AlarmType): boolean {
    const isTrusted = scheduledIds.has(id) || AppState.currentState !== "active";
    return isTrusted && storedType === alarmType;
  }

  return {
    pendingLimit: PENDING_LIMIT,
    getPermission: async () => toPermission(await notifee.getNotificationSettings()),
    requestPermission: async () =>
      toPermission(await notifee.requestPermission({ badge: false, carPlay: false })),
    getIssues: IS_ANDROID ? getAndroidIssues : getIosIssues,
    openSettings,

    async getPending() {
      const alarmType = getAlarmType(await canUseExactAlarms());
      const triggers = await notifee.getTriggerNotifications();
      return triggers.map(({ notification: { id = "", data } }) => {
        const isVerified = !IS_ANDROID || isAlarmSet(id, Number(data?.alarmType), alarmType);
        return { id, fingerprint: isVerified ? String(data?.fingerprint) : null };
      });
    },

    async schedule(notification) {
      await configure();
      const alarmType = getAlarmType(await canUseExactAlarms());
      const content = createNotifeeNotification(notification, usesSystemSound);
      await notifee.createTriggerNotification(
        { ...content, data: { ...content.data, alarmType: `${alarmType}` } },
        createTrigger(notification.time, alarmType),
      );
      scheduledIds.add(notification.id);
    },

    async display(notification) {
      await configure();
      await notifee.displayNotification(createNotifeeNotification(notification, usesSystemSound));
    },

    unschedule: async (id) => notifee.cancelTriggerNotification(id),
    cancel: async (id) => notifee.cancelNotification(id),
    cancelAll: async () => notifee.cancelAllNotifications(),
    onResponse: subscribeToEvents,
  };
}
