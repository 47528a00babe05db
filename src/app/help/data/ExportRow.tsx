import exportIcon from "@iconify-icons/mdi/tray-arrow-up";
import type { ReactNode } from "react";

import { ListRow } from "@/src/components/ListRow";
import { Spinner } from "@/src/components/Spinner";
import { useAppDispatch } from "@/src/hooks/store";
import { exportBackup } from "@/src/store/backup/thunks";

import { useBusyTask } from "./useBusyTask";

export function ExportRow(): ReactNode {
  const dispatch = useAppDispatch();
  const { isBusy, runTask } = useBusyTask();

  return (
    <ListRow
      icon={exportIcon}
      title="Export a backup"
      description="Your cat, history, patterns and letters"
      trailing={isBusy && <Spinner />}
      onPress={() => runTask(() => dispatch(exportBackup()))}
    />
  );
}
