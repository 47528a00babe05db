import type { CallSound } from "@/src/constants/sounds";
import { createRandom, hashText, pickItem } from "@/src/lib/random";
import type { Call } from "@/src/lib/records/call";

import type { CallPlan } from "./planCalls";

export const ANSWER_LABEL = "Three breaths";
export const SNOOZE_LABEL = "Snooze 10 min";

const FINAL_NOTIFICATION_ID = "final";

const CALL_MESSAGES = [
  "Prrr. Three breaths with me?",
  "I saved you a spot. Three slow breaths?",
  "The tide is coming in. Shall we breathe?",
  "Paws down for a moment. Breathe with me?",
  "I just had a good stretch. Your turn for three breaths?",
  "Half a minute, you and me?",
  "Let your shoulders drop. I'll count to three.",
  "It's quiet by the window. Come and breathe gently.",
  "No hurry. Three breaths, when you're ready.",
  "I was thinking of you. A little breather?",
  "The waves sound lovely just now. Join me?",
  "One soft breath, then two more?",
] as const;

const SNOOZE_MESSAGES = [
  "Me again. Is now a better time?",
  "I had a little nap. Three breaths now?",
  "Still here, still purring. Shall we?",
] as const;

export interface CallNotification {
  id: string;
  time: number;
  title: string;
  body: string;
  sound: CallSound;
  /** A call has the answer and snooze actions. The final notification only opens the app. */
  isCall: boolean;
  /** Equal for two notifications that the system would deliver in the same way. */
  fingerprint: string;
}

export interface NotificationOptions {
  catName: string;
  sound: CallSound;
  /** iOS keeps a trigger's wall-clock time, so its instant changes with the zone. */
  timeZone: string;
  /** Notifications up to this time are silent, because a session is running. */
  silentUntil: number;
}

function createNotification(
  content: Pick<CallNotification, "id" | "time" | "body" | "isCall">,
  { catName, sound: chosenSound, timeZone, silentUntil }: NotificationOptions,
): CallNotification {
  const sound = content.time <= silentUntil ? "silent" : chosenSound;
  const fingerprint = [content.time, timeZone, sound, catName, content.body].join("|");
  return { ...content, title: catName, sound, fingerprint };
}

function createCallNotification(call: Call, options: NotificationOptions): CallNotification {
  const messages = call.snoozeOf === null ? CALL_MESSAGES : SNOOZE_MESSAGES;
  const body = pickItem<string>(messages, createRandom(hashText(call.id)));
  return createNotification({ id: call.id, time: call.scheduledAt, body, isCall: true }, options);
}

export function createTestNotification(
  id: string,
  time: number,
  options: NotificationOptions,
): CallNotification {
  const body = "Prrr. This is how I'll call you.";
  return createNotification({ id, time, body, isCall: true }, options);
}

/** Returns the notifications that may be pending, in ascending order. Due ones can be late. */
export function getPlannedNotifications(
  { calls, finalTime }: CallPlan,
  options: NotificationOptions,
): CallNotification[] {
  const notifications = calls
    .filter(({ state }) => state === "scheduled" || state === "delivered")
    .map((call) => createCallNotification(call, options));
  if (finalTime === null) return notifications;

  const body = "I'll nap until you open Purrtide. Then I'll call again.";
  const content = { id: FINAL_NOTIFICATION_ID, time: finalTime, body, isCall: false };
  return [...notifications, createNotification(content, options)];
}
