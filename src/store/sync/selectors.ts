import { isOutboxEmpty } from "@/src/lib/sync/outbox";
import type { Membership } from "@/src/store/slices/syncSlice";
import type { RootState } from "@/src/store/types";

export function selectMembership(state: RootState): Membership | null {
  return state.sync.membership;
}

/** The membership while sync is on, and otherwise `null`. */
export function selectActiveMembership(state: RootState): Membership | null {
  return state.sync.membership?.isOn ? state.sync.membership : null;
}

export function selectSyncPhase(state: RootState): "off" | "paused" | "syncing" | "upToDate" {
  const membership = selectActiveMembership(state);
  if (!membership) return "off";
  if (state.syncStatus.failure) return "paused";
  return membership.lastSyncedAt !== null && isOutboxEmpty(membership.outbox)
    ? "upToDate"
    : "syncing";
}
