import type { ReactNode } from "react";
import { useForm } from "react-hook-form";

import { Dialog } from "@/src/components/Dialog";
import { NameField } from "@/src/components/NameField";
import { useAppDispatch } from "@/src/hooks/store";
import { normalizeName } from "@/src/lib/records/name";
import { updateCat } from "@/src/store/cat/thunks";

interface RenameDialogProps {
  currentName: string;
  onClose: () => void;
}

export function RenameDialog({ currentName, onClose }: RenameDialogProps): ReactNode {
  const dispatch = useAppDispatch();
  const { control, handleSubmit } = useForm({ defaultValues: { name: currentName } });

  const saveName = handleSubmit(({ name }) => {
    if (normalizeName(name) !== currentName) dispatch(updateCat({ name }));
    onClose();
  });

  return (
    <Dialog
      title="Rename your cat"
      confirm={{ label: "Save name", onPress: saveName }}
      onDismiss={onClose}
    >
      <NameField
        control={control}
        name="name"
        label="Cat's name"
        autoFocus
        selectTextOnFocus
        onSubmitEditing={() => saveName()}
      />
    </Dialog>
  );
}
