import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { Button } from "@/src/components/Button";
import { deleteCloudCopy, unlinkThisDevice } from "@/src/store/sync/manageGroup";

import { ConfirmationDialog } from "./ConfirmationDialog";

const DIALOGS = {
  unlink: {
    title: "Unlink this device?",
    message:
      "It stops syncing and keeps your cat and history. If no other device is linked, the cloud copy is deleted too.",
    confirmLabel: "Unlink",
    request: unlinkThisDevice(),
    successMessage: "This device is unlinked",
  },
  delete: {
    title: "Delete the cloud copy?",
    message:
      "It's removed from the server for good, and sync turns off on all linked devices. Each keeps its cat and history.",
    confirmLabel: "Delete",
    request: deleteCloudCopy(),
    successMessage: "The cloud copy is deleted",
  },
};

export function LeaveButtons(): ReactNode {
  const [dialogName, setDialogName] = useState<keyof typeof DIALOGS | null>(null);
  return (
    <View>
      <Button label="Unlink this device" variant="text" onPress={() => setDialogName("unlink")} />
      <Button
        label="Delete the cloud copy"
        variant="text"
        onPress={() => setDialogName("delete")}
      />
      {dialogName && (
        <ConfirmationDialog {...DIALOGS[dialogName]} onClose={() => setDialogName(null)} />
      )}
    </View>
  );
}
