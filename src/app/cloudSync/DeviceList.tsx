import devicesIcon from "@iconify-icons/mdi/devices";
import { type ReactNode, useCallback, useEffect } from "react";

import { Button } from "@/src/components/Button";
import { ListCard } from "@/src/components/Card";
import { ListRow } from "@/src/components/ListRow";
import { Section } from "@/src/components/Section";
import { Spinner } from "@/src/components/Spinner";
import { useAppDispatch, useAppSelector } from "@/src/hooks/store";
import { loadDevices } from "@/src/store/sync/manageGroup";
import { selectSyncPhase } from "@/src/store/sync/selectors";

import { DeviceRow } from "./DeviceRow";
import { useSyncAction } from "./useSyncAction";

export function DeviceList(): ReactNode {
  const dispatch = useAppDispatch();
  const devices = useAppSelector((state) => state.syncStatus.devices);
  const isPaused = useAppSelector((state) => selectSyncPhase(state) === "paused");
  const { runAction, errorMessage } = useSyncAction();
  const reloadDevices = useCallback(
    () => void runAction(() => dispatch(loadDevices())),
    [dispatch, runAction],
  );

  // The list is loaded on each visit, and again when sync resumes.
  useEffect(reloadDevices, [reloadDevices, isPaused]);

  const placeholder = errorMessage ? (
    <ListRow
      icon={devicesIcon}
      title="Can't list your devices"
      trailing={<Button label="Retry" variant="text" onPress={reloadDevices} />}
    />
  ) : (
    <ListRow leading={<Spinner color="secondary" />} title="Finding your devices…" />
  );

  return (
    <Section title="Devices">
      <ListCard>
        {devices?.map((device) => <DeviceRow key={device.id} device={device} />) ?? placeholder}
      </ListCard>
    </Section>
  );
}
