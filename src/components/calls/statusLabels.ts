import type { AgendaStatus } from "@/src/lib/calls/agenda";

export const STATUS_LABELS: Record<AgendaStatus, string> = {
  scheduled: "Later",
  delivered: "Calling",
  answered: "Answered",
  snoozed: "Snoozed",
  missed: "Missed",
  held: "Held",
  earlier: "Earlier",
  paused: "Paused",
  off: "Off",
};
