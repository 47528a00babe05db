/** The page's half of browser notifications. The other half is public/notification-worker.js. */
import * as v from "valibot";

import { ANSWER_LABEL, type CallNotification, SNOOZE_LABEL } from "@/src/lib/calls/notifications";
import { idSchema } from "@/src/lib/records/fields";
import type { PushListener } from "@/src/services/pushService";

const ICON_URL = "/icon-192.png";

const ACTIONS = [
  { action: "answered", title: ANSWER_LABEL },
  { action: "snoozed", title: SNOOZE_LABEL },
];

const clickSchema = v.object({ call: idSchema, response: v.picklist(["answered", "snoozed"]) });

async function getActiveRegistration(): Promise<ServiceWorkerRegistration | undefined> {
  const registration = await navigator.serviceWorker?.getRegistration();
  return registration?.active ? registration : undefined;
}

/** Without a service worker, the notification has no actions and a click calls `onClick`. */
export async function showNotification(
  { id, title, body, sound }: CallNotification,
  onClick: () => void,
): Promise<void> {
  const options = { body, tag: id, icon: ICON_URL, silent: sound === "silent" };
  const registration = await getActiveRegistration();
  if (registration) {
    const optionsWithActions = { ...options, actions: ACTIONS };
    return registration.showNotification(title, optionsWithActions);
  }

  const notification = new Notification(title, options);
  notification.addEventListener("click", () => {
    notification.close();
    window.focus();
    onClick();
  });
}

/** Closes the notification with `id`, or all of them. */
export async function closeNotifications(id?: string): Promise<void> {
  const registration = await getActiveRegistration();
  const notifications = (await registration?.getNotifications({ tag: id })) ?? [];
  for (const notification of notifications) notification.close();
}

/** Returns the click that opened this page, and removes it from the address. */
function takeClickParameters(): unknown {
  const url = new URL(location.href);
  const parameters = Object.fromEntries(url.searchParams);
  for (const name of Object.keys(clickSchema.entries)) url.searchParams.delete(name);
  if (url.href !== location.href) history.replaceState(history.state, "", url);
  return parameters;
}

export function subscribeToClicks(listener: PushListener): void {
  function handleClick(click: unknown): boolean {
    if (!v.is(clickSchema, click)) return false;
    void listener({ type: click.response, id: click.call });
    return true;
  }

  handleClick(takeClickParameters());
  navigator.serviceWorker?.addEventListener("message", ({ data, ports }) => {
    // The reply tells the worker that this is the running window, which it then focuses.
    if (handleClick(data)) ports[0]?.postMessage("handled");
  });
}
