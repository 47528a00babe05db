import alertOutlineIcon from "@iconify-icons/mdi/alert-outline";
import linkOffIcon from "@iconify-icons/mdi/link-off";
import pauseCircleOutlineIcon from "@iconify-icons/mdi/pause-circle-outline";
import type { ReactNode } from "react";

import { Notice } from "@/src/components/Notice";
import { useAppDispatch, useAppSelector } from "@/src/hooks/store";
import {
  fullSyncRequested,
  type Revocation,
  revocationDismissed,
} from "@/src/store/slices/syncSlice";
import { selectActiveMembership } from "@/src/store/sync/selectors";
import { syncRecords } from "@/src/store/sync/syncRecords";

import { getPausedMessage } from "./failureMessages";
import { useSyncAction } from "./useSyncAction";

const REVOCATION_TITLES: Record<Revocation, string> = {
  deviceUnlinked: "Unlinked from another device",
  cloudCopyDeleted: "The cloud copy was deleted",
  tokenMissing: "This device lost its link",
};

/** Says why sync is off, paused or incomplete. */
export function SyncNotices(): ReactNode {
  const dispatch = useAppDispatch();
  const revocation = useAppSelector((state) => state.sync.revocation);
  const failure = useAppSelector((state) => state.syncStatus.failure);
  const membership = useAppSelector(selectActiveMembership);
  const { runAction, isBusy } = useSyncAction();

  if (revocation) {
    return (
      <Notice
        icon={linkOffIcon}
        tone="tertiary"
        title={REVOCATION_TITLES[revocation]}
        message="Your cat and history are still here. Enter a new code, or turn sync on to start a new copy."
        action={{ label: "Got it", onPress: () => dispatch(revocationDismissed()) }}
      />
    );
  }
  if (membership && failure) {
    return (
      <Notice
        icon={pauseCircleOutlineIcon}
        tone="tertiary"
        title="Sync paused"
        message={getPausedMessage(failure)}
        action={{
          label: isBusy ? "Trying…" : "Try now",
          onPress: () => runAction(() => dispatch(syncRecords())),
        }}
      />
    );
  }
  if (membership?.hasSkippedRecords) {
    return (
      <Notice
        icon={alertOutlineIcon}
        tone="tertiary"
        message="Everything else is up to date. Update Purrtide on all your devices, then sync again."
        action={{ label: "Sync again", onPress: () => dispatch(fullSyncRequested()) }}
      />
    );
  }
  return null;
}
