import chartIcon from "@iconify-icons/mdi/chart-bar";
import heartIcon from "@iconify-icons/mdi/heart-outline";
import { type ReactNode, useState } from "react";

import { ListCard } from "@/src/components/Card";
import { SwitchRow } from "@/src/components/SwitchRow";
import { CloudSyncRow } from "@/src/components/sync/CloudSyncRow";
import { useAppDispatch, useAppSelector } from "@/src/hooks/store";
import { useHealthStoreName } from "@/src/hooks/useHealthStoreName";
import { enableHealthSaving } from "@/src/store/health/thunks";
import { preferencesChanged } from "@/src/store/slices/preferencesSlice";

function HealthRow({ storeName }: { storeName: string }): ReactNode {
  const dispatch = useAppDispatch();
  const isOn = useAppSelector((state) => state.preferences.healthSync);
  const [isRequesting, setIsRequesting] = useState(false);

  async function handleChange(shouldSave: boolean): Promise<void> {
    if (isRequesting) return;
    if (!shouldSave) {
      dispatch(preferencesChanged({ healthSync: false }));
      return;
    }
    setIsRequesting(true);
    await dispatch(enableHealthSaving());
    setIsRequesting(false);
  }

  return (
    <SwitchRow
      icon={heartIcon}
      title="Save mindful minutes"
      description={`To ${storeName}`}
      isOn={isOn || isRequesting}
      onChange={handleChange}
    />
  );
}

/** The three switches that let data leave the app. */
export function SharingCard(): ReactNode {
  const dispatch = useAppDispatch();
  const healthStoreName = useHealthStoreName();
  const isStatisticsOn = useAppSelector((state) => state.preferences.analytics);

  return (
    <ListCard>
      {healthStoreName !== null && <HealthRow storeName={healthStoreName} />}
      <CloudSyncRow />
      <SwitchRow
        icon={chartIcon}
        title="Anonymous statistics"
        isOn={isStatisticsOn}
        onChange={(analytics) => dispatch(preferencesChanged({ analytics }))}
      />
    </ListCard>
  );
}
