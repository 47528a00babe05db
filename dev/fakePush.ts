import type { CallNotification } from "@/src/lib/calls/notifications";
import type { ClockService } from "@/src/services/clockService";
import type {
  DeliveryIssue,
  PushEvent,
  PushListener,
  PushPermission,
  PushService,
} from "@/src/services/pushService";

interface FakePushOptions {
  pendingLimit?: number;
  /** iOS reports no delivery to an app that is not in the foreground. */
  reportsDeliveries?: boolean;
}

export interface FakePush extends PushService {
  /** Pending notifications, in ascending order. */
  getScheduled(): CallNotification[];
  /** Delivered notifications that have not been answered or removed, oldest first. */
  getDisplayed(): CallNotification[];
  /** The subjects that were passed to `openSettings`. */
  openedSettings: string[];
  setPermission(permission: PushPermission): void;
  /** Sets what the user chooses when an undetermined permission is requested. */
  setPermissionAnswer(permission: PushPermission): void;
  setIssues(issues: DeliveryIssue[]): void;
  /** Delivers each notification that is due. The clock also calls it each minute. */
  deliverDue(): Promise<void>;
  tap(id: string): Promise<void>;
  snooze(id: string): Promise<void>;
  /** Calls `listener` when the displayed notifications change. Returns the unsubscribe function. */
  subscribe(listener: () => void): () => void;
}

/** The system's notification centre, in memory. Like the real one, it refuses a past trigger. */
export function createFakePush(
  clock: ClockService,
  { pendingLimit = 64, reportsDeliveries = true }: FakePushOptions = {},
): FakePush {
  const pending = new Map<string, CallNotification>();
  const subscribers = new Set<() => void>();
  const openedSettings: string[] = [];
  let displayed: CallNotification[] = [];
  let permission: PushPermission = "granted";
  let permissionAnswer: PushPermission = "granted";
  let issues: DeliveryIssue[] = [];
  let responseListener: PushListener = async () => {};

  function setDisplayed(notifications: CallNotification[]): void {
    displayed = notifications;
    for (const subscriber of subscribers) subscriber();
  }

  function dismiss(id: string): void {
    setDisplayed(displayed.filter((notification) => notification.id !== id));
  }

  function getScheduled(): CallNotification[] {
    return [...pending.values()].sort((left, right) => left.time - right.time);
  }

  async function deliverDue(): Promise<void> {
    const dueNotifications = getScheduled().filter(({ time }) => time <= clock.getTime());
    for (const { id } of dueNotifications) pending.delete(id);
    if (permission !== "granted" || dueNotifications.length === 0) return;

    setDisplayed([...displayed, ...dueNotifications]);
    const calls = reportsDeliveries ? dueNotifications.filter(({ isCall }) => isCall) : [];
    await Promise.all(
      calls.map(({ id, sound }) => responseListener({ type: "delivered", id, channelId: sound })),
    );
  }

  function respond(event: PushEvent): Promise<void> {
    dismiss(event.id);
    return responseListener(event);
  }

  clock.onMinute(() => void deliverDue());

  return {
    pendingLimit,
    getPermission: async () => permission,
    async requestPermission() {
      if (permission === "undetermined") permission = permissionAnswer;
      return permission;
    },
    getIssues: async () => issues,
    openSettings: async (subject) => void openedSettings.push(subject),
    getPending: async () => getScheduled(),
    async schedule(notification) {
      if (notification.time <= clock.getTime()) {
        throw new Error(`notification.time ${notification.time} is not in the future`);
      }
      if (!pending.has(notification.id) && pending.size >= pendingLimit) {
        throw new Error(`The pending limit of ${pendingLimit} is exceeded`);
      }
      pending.set(notification.id, notification);
    },
    display: async (notification) => setDisplayed([...displayed, notification]),
    unschedule: async (id) => void pending.delete(id),
    async cancel(id) {
      pending.delete(id);
      dismiss(id);
    },
    async cancelAll() {
      pending.clear();
      setDisplayed([]);
    },
    onResponse: (listener) => void (responseListener = listener),

    getScheduled,
    getDisplayed: () => displayed,
    openedSettings,
    setPermission: (newPermission) => void (permission = newPermission),
    setPermissionAnswer: (answer) => void (permissionAnswer = answer),
    setIssues: (newIssues) => void (issues = newIssues),
    deliverDue,
    tap: (id) => respond({ type: "answered", id }),
    snooze: (id) => respond({ type: "snoozed", id }),
    subscribe(listener) {
      subscribers.add(listener);
      return () => subscribers.delete(listener);
    },
  };
}
