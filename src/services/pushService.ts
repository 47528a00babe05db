import type { CallSound } from "@/src/constants/sounds";
import type { CallNotification } from "@/src/lib/calls/notifications";

export type PushPermission = "granted" | "denied" | "undetermined" | "unsupported";

/** A system setting that stops, mutes or delays calls although permission is granted. */
export type DeliveryIssue = "channelBlocked" | "soundOff" | "inexactAlarms" | "batteryRestricted";

interface PendingNotification {
  id: string;
  /** `null` if the service cannot confirm that the notification will fire as it was scheduled. */
  fingerprint: string | null;
}

export type PushEvent =
  | { type: "answered" | "snoozed"; id: string }
  /** `channelId` is the Android notification channel. */
  | { type: "delivered"; id: string; channelId?: string };

/** The system can end the process once the returned promise settles. */
export type PushListener = (event: PushEvent) => Promise<void>;

/** Local notifications. A refused permission is a result, never a rejection. */
export interface PushService {
  /** The number of notifications that the system keeps pending. */
  pendingLimit: number;
  getPermission(): Promise<PushPermission>;
  requestPermission(): Promise<PushPermission>;
  getIssues(sound: CallSound): Promise<DeliveryIssue[]>;
  /** Opens the system settings for `subject`. A browser cannot, and does nothing. */
  openSettings(subject: DeliveryIssue | "permission", sound: CallSound): Promise<void>;
  getPending(): Promise<PendingNotification[]>;
  /** Replaces a pending notification with the same id. `notification.time` is in the future. */
  schedule(notification: CallNotification): Promise<void>;
  /** Shows `notification` now. */
  display(notification: CallNotification): Promise<void>;
  /** Removes the notification if it is pending, and leaves it if it is displayed. */
  unschedule(id: string): Promise<void>;
  /** Removes the notification, whether it is pending or displayed. */
  cancel(id: string): Promise<void>;
  cancelAll(): Promise<void>;
  /** Call it once, at launch. One response can be reported several times, across launches too. */
  onResponse(listener: PushListener): void;
}
