import deleteIcon from "@iconify-icons/mdi/trash-can-outline";
import { type ReactNode, useState } from "react";

import { Dialog } from "@/src/components/Dialog";
import { IconButton } from "@/src/components/IconButton";
import { useAppDispatch } from "@/src/hooks/store";
import type { Pattern } from "@/src/lib/records/pattern";
import { deletePattern } from "@/src/store/patterns/thunks";

interface DeletePatternButtonProps {
  pattern: Pattern;
  onDeleted: () => void;
}

export function DeletePatternButton({ pattern, onDeleted }: DeletePatternButtonProps): ReactNode {
  const dispatch = useAppDispatch();
  const [isConfirming, setIsConfirming] = useState(false);

  function handleConfirm(): void {
    setIsConfirming(false);
    dispatch(deletePattern(pattern.id));
    onDeleted();
  }

  return (
    <>
      <IconButton
        label="Delete pattern"
        icon={deleteIcon}
        background="surfaceVariant"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Dialog
          title={`Delete ${pattern.name}?`}
          message="The sessions that you did with it stay in your Journey."
          confirm={{ label: "Delete", variant: "destructive", onPress: handleConfirm }}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
