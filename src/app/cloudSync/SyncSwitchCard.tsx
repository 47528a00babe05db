import cloudAlertOutlineIcon from "@iconify-icons/mdi/cloud-alert-outline";
import cloudCheckOutlineIcon from "@iconify-icons/mdi/cloud-check-outline";
import cloudOffOutlineIcon from "@iconify-icons/mdi/cloud-off-outline";
import cloudSyncOutlineIcon from "@iconify-icons/mdi/cloud-sync-outline";
import type { ReactNode } from "react";

import { ListCard } from "@/src/components/Card";
import { SwitchRow } from "@/src/components/SwitchRow";
import { selectLastSyncText, selectSyncStatusText } from "@/src/components/sync/syncStatusText";
import { useAppDispatch, useAppSelector } from "@/src/hooks/store";
import { syncSwitched } from "@/src/store/slices/syncSlice";
import { turnSyncOn } from "@/src/store/sync/joinGroup";
import { selectMembership, selectSyncPhase } from "@/src/store/sync/selectors";
import type { RootState } from "@/src/store/types";

import { ErrorNotice } from "./ErrorNotice";
import { useSyncAction } from "./useSyncAction";

const PHASE_ICONS = {
  off: cloudOffOutlineIcon,
  paused: cloudAlertOutlineIcon,
  syncing: cloudSyncOutlineIcon,
  upToDate: cloudCheckOutlineIcon,
};

function selectDescription(state: RootState): string {
  const phase = selectSyncPhase(state);
  if (phase === "off") {
    return selectMembership(state)
      ? "Your cloud copy is kept until you delete it"
      : "Nothing is being copied";
  }
  if (phase !== "paused") return selectSyncStatusText(state);
  const lastSyncText = selectLastSyncText(state);
  return lastSyncText ? `Last synced ${lastSyncText}` : "Not synced yet";
}

export function SyncSwitchCard(): ReactNode {
  const dispatch = useAppDispatch();
  const phase = useAppSelector(selectSyncPhase);
  const description = useAppSelector(selectDescription);
  const { runAction, isBusy, errorMessage } = useSyncAction();
  const isOn = phase !== "off";

  function handleChange(shouldTurnOn: boolean): void {
    if (shouldTurnOn) void runAction(() => dispatch(turnSyncOn()));
    else dispatch(syncSwitched({ isOn: false }));
  }

  return (
    <>
      <ListCard>
        <SwitchRow
          icon={PHASE_ICONS[phase]}
          title={isOn ? "Sync is on" : "Sync is off"}
          description={isBusy ? "Turning on…" : description}
          isOn={isOn || isBusy}
          onChange={handleChange}
        />
      </ListCard>
      <ErrorNotice message={isOn ? null : errorMessage} />
    </>
  );
}
