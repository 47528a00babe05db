import { MINUTE_MS, SECOND_MS } from "@/src/constants/time";
import type { CallNotification } from "@/src/lib/calls/notifications";
import type { PushListener, PushPermission, PushService } from "@/src/services/pushService";

import { closeNotifications, showNotification, subscribeToClicks } from "./browserNotifications";

const PENDING_LIMIT = 64;

/** Timers do not count the time of sleep, so the wall clock is read at least this often. */
const MAX_TIMER_MS = 20 * SECOND_MS;

/** A hidden tab can run its timers a minute late. A call that is later than this was slept through. */
const MAX_LATENESS_MS = 5 * MINUTE_MS;

function isSupported(): boolean {
  return window.isSecureContext && "Notification" in window;
}

async function getPermission(): Promise<PushPermission> {
  if (!isSupported()) return "unsupported";
  return Notification.permission === "default" ? "undetermined" : Notification.permission;
}

/** A browser cannot schedule a notification, so calls fire from a timer while the page is open. */
export function createPushService(): PushService {
  const pending = new Map<string, CallNotification>();
  let listener: PushListener = async () => {};
  let timer: ReturnType<typeof setTimeout> | undefined;

  function display(notification: CallNotification): Promise<void> {
    return showNotification(notification, () =>
      listener({ type: "answered", id: notification.id }),
    );
  }

  function restartTimer(): void {
    clearTimeout(timer);
    if (pending.size === 0) return;
    const nextTime = Math.min(...[...pending.values()].map(({ time }) => time));
    timer = setTimeout(deliverDue, Math.min(nextTime - Date.now(), MAX_TIMER_MS));
  }

  async function deliver(notification: CallNotification): Promise<void> {
    // If permission was revoked, the reconciliation after this event shows the banner.
    await display(notification).catch(() => {});
    await listener({ type: "delivered", id: notification.id });
  }

  function deliverDue(): void {
    const now = Date.now();
    for (const notification of pending.values()) {
      if (notification.time > now) continue;
      pending.delete(notification.id);
      if (notification.isCall && now - notification.time <= MAX_LATENESS_MS) {
        void deliver(notification);
      }
    }
    restartTimer();
  }

  return {
    pendingLimit: PENDING_LIMIT,
    getPermission,
    async requestPermission() {
      if (isSupported()) await Notification.requestPermission();
      return getPermission();
    },
    getIssues: async () => [],
    openSettings: async () => {},
    getPending: async () => [...pending.values()],
    async schedule(notification) {
      pending.set(notification.id, notification);
      restartTimer();
    },
    display,
    unschedule: async (id) => void pending.delete(id),
    async cancel(id) {
      pending.delete(id);
      await closeNotifications(id);
    },
    async cancelAll() {
      pending.clear();
      await closeNotifications();
    },
    onResponse(responseListener) {
      listener = responseListener;
      subscribeToClicks(listener);
    },
  };
}
