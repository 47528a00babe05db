import cloudIcon from "@iconify-icons/mdi/cloud-outline";
import eraseIcon from "@iconify-icons/mdi/trash-can-outline";
import { type ReactNode, useState } from "react";

import { Dialog } from "@/src/components/Dialog";
import { Icon } from "@/src/components/Icon";
import { ListRow } from "@/src/components/ListRow";
import { Notice } from "@/src/components/Notice";
import { Text } from "@/src/components/Text";
import { useAppDispatch, useAppSelector } from "@/src/hooks/store";
import { useHealthStoreName } from "@/src/hooks/useHealthStoreName";
import { eraseData } from "@/src/store/backup/thunks";
import { selectCatName } from "@/src/store/selectors/common";
import { selectIsPlus } from "@/src/store/selectors/effectiveSettings";
import { selectMembership } from "@/src/store/sync/selectors";

const CLOUD_COPY_MESSAGE =
  "This device will be unlinked. If no other device is linked, the cloud copy is deleted too; otherwise it stays for them. If you're offline now, it isn't deleted.";

export function EraseRow(): ReactNode {
  const dispatch = useAppDispatch();
  const catName = useAppSelector(selectCatName);
  const hasCloudCopy = useAppSelector((state) => selectMembership(state) !== null);
  const isPlus = useAppSelector(selectIsPlus);
  const healthStoreName = useHealthStoreName();
  const [isConfirming, setIsConfirming] = useState(false);

  const remarks = [
    !hasCloudCopy && "There is no cloud copy, so export a backup first if you may want them back.",
    healthStoreName && `Minutes saved to ${healthStoreName} stay there.`,
    isPlus && "You keep Plus, and a subscription isn't cancelled.",
  ].filter(Boolean);

  function confirmErase(): void {
    setIsConfirming(false);
    void dispatch(eraseData());
  }

  return (
    <>
      <ListRow
        leading={<Icon icon={eraseIcon} color="error" />}
        title="Erase everything"
        trailing={null}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Dialog
          title="Erase everything?"
          message={`This removes ${catName} and your history, letters, calls and settings from this device. This can't be undone.`}
          confirm={{ label: "Erase", onPress: confirmErase, variant: "destructive" }}
          onDismiss={() => setIsConfirming(false)}
        >
          {hasCloudCopy && (
            <Notice icon={cloudIcon} title="Your cloud copy" message={CLOUD_COPY_MESSAGE} />
          )}
          {remarks.length > 0 && (
            <Text variant="small" color="onSurfaceVariant">
              {remarks.join(" ")}
            </Text>
          )}
        </Dialog>
      )}
    </>
  );
}
