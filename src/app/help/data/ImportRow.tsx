import importIcon from "@iconify-icons/mdi/tray-arrow-down";
import { type ReactNode, useState } from "react";

import { Dialog } from "@/src/components/Dialog";
import { ListRow } from "@/src/components/ListRow";
import { Spinner } from "@/src/components/Spinner";
import { useAppDispatch } from "@/src/hooks/store";
import { getBackupErrorMessage } from "@/src/lib/backup/messages";
import type { BackupResult } from "@/src/lib/backup/parseBackup";
import { pickBackup } from "@/src/store/backup/thunks";

import { ImportDialog } from "./ImportDialog";

export function ImportRow(): ReactNode {
  const dispatch = useAppDispatch();
  const [isPicking, setIsPicking] = useState(false);
  const [result, setResult] = useState<BackupResult | null>(null);

  // This is not a busy task, because a browser opens its picker only during the press itself.
  async function pickFile(): Promise<void> {
    if (isPicking) return;
    setIsPicking(true);
    setResult(await dispatch(pickBackup()));
    setIsPicking(false);
  }

  function closeDialog(): void {
    setResult(null);
  }

  return (
    <>
      <ListRow
        icon={importIcon}
        title="Import a backup"
        description="Adds to what is already here"
        trailing={isPicking && <Spinner />}
        onPress={pickFile}
      />
      {result?.backup && <ImportDialog backup={result.backup} onClose={closeDialog} />}
      {result?.error && (
        <Dialog
          title="Nothing was imported"
          message={getBackupErrorMessage(result.error)}
          confirm={{ label: "OK", onPress: closeDialog }}
          dismissLabel={null}
          onDismiss={closeDialog}
        />
      )}
    </>
  );
}
