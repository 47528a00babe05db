import { formatCount } from "@/src/lib/formatters";
import type { SyncFailure } from "@/src/store/sync/failures";

const SERVER_UNREACHABLE = "Can't reach the sync server right now.";

const CAUSES: Partial<Record<SyncFailure["reason"], string>> = {
  offline: "You're offline.",
  unreachable: SERVER_UNREACHABLE,
  databaseUnavailable: SERVER_UNREACHABLE,
  tokenUnavailable: "Can't open this device's secure storage.",
  invalidRequest: "The sync server didn't accept this. Purrtide may need an update.",
};

/** Failures that waiting does not resolve, each with what to do instead. */
const REMEDIES: Partial<Record<SyncFailure["reason"], string>> = {
  linkCodeWrong: "That code isn't right. Check it and try again.",
  linkCodeExpired: "That code has expired. Get a new one on your other device.",
  linkCodeUsed: "That code was already used. Get a new one on your other device.",
  deviceLimitReached: "Too many devices are linked. Unlink one, then try again.",
  recordLimitReached: "The cloud copy is full, so new sessions stay on this device.",
  unauthorized: "The sync server no longer knows this device. Unlink it, then link it again.",
  unsupportedCat: "Update Purrtide on this device, then try a new code.",
};

function getCause({ reason }: SyncFailure): string {
  return CAUSES[reason] ?? "Something went wrong.";
}

/** For something that the user asked for. */
export function getActionFailureMessage(failure: SyncFailure): string {
  const { reason, retryAfterSeconds } = failure;
  if (reason === "tooManyAttempts") {
    const when = retryAfterSeconds
      ? `in ${formatCount(Math.ceil(retryAfterSeconds / 60), "minute")}`
      : "later";
    return `Too many attempts. Try again ${when}.`;
  }
  if (reason === "offline") return "You're offline. Connect and try again.";
  return REMEDIES[reason] ?? `${getCause(failure)} Please try again.`;
}

/** For the sync that runs by itself. */
export function getPausedMessage(failure: SyncFailure): string {
  return (
    REMEDIES[failure.reason] ??
    `${getCause(failure)} Your changes are safe here and will be sent as soon as possible.`
  );
}
