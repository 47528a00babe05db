import { type ReactNode, useState } from "react";

import { ListCard } from "@/src/components/Card";
import { Dialog } from "@/src/components/Dialog";
import { RadioRow } from "@/src/components/RadioRow";
import { Text } from "@/src/components/Text";
import { useAppDispatch, useAppSelector } from "@/src/hooks/store";
import type { Backup } from "@/src/lib/backup/parseBackup";
import { formatCount } from "@/src/lib/formatters";
import { type CatChoice, importBackup } from "@/src/store/backup/thunks";
import { selectFormatters } from "@/src/store/selectors/common";

import { useBusyTask } from "./useBusyTask";

const CAT_QUESTION = "Which cat stays with you?";

interface ImportDialogProps {
  backup: Backup;
  onClose: () => void;
}

export function ImportDialog({ backup, onClose }: ImportDialogProps): ReactNode {
  const dispatch = useAppDispatch();
  const { formatDateWithYear } = useAppSelector(selectFormatters);
  const currentCat = useAppSelector((state) => state.cat);
  // The question must stay as it is while the import replaces the cat.
  const [localCat] = useState(currentCat);
  const { cat: backupCat, sessions } = backup.records;
  const hasTwoCats = backupCat && localCat && backupCat.id !== localCat.id;
  // The more recent cat was usually named only to finish onboarding on a new device.
  const isRestore = hasTwoCats && backupCat.createdAt <= localCat.createdAt;
  const [catChoice, setCatChoice] = useState<CatChoice>(isRestore ? "backup" : "local");
  const { isBusy, runTask } = useBusyTask();

  async function confirmImport(): Promise<void> {
    await runTask(() => dispatch(importBackup(backup, catChoice)));
    onClose();
  }

  return (
    <Dialog
      title="Import this backup?"
      message={`It was made on ${formatDateWithYear(backup.exportedAt)} and holds ${formatCount(sessions.length, "session")}. Importing adds to your history and leaves your settings as they are.`}
      confirm={{ label: "Import", onPress: confirmImport, isBusy }}
      onDismiss={() => !isBusy && onClose()}
    >
      {hasTwoCats && (
        <>
          <Text variant="bodyBold">{CAT_QUESTION}</Text>
          <ListCard role="radiogroup" aria-label={CAT_QUESTION}>
            <RadioRow
              title={backupCat.name}
              description="From the backup"
              isSelected={catChoice === "backup"}
              onPress={() => setCatChoice("backup")}
            />
            <RadioRow
              title={localCat.name}
              description="On this device now"
              isSelected={catChoice === "local"}
              onPress={() => setCatChoice("local")}
            />
          </ListCard>
        </>
      )}
    </Dialog>
  );
}
