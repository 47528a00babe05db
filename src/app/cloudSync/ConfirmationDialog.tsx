import type { ReactNode } from "react";

import { Dialog } from "@/src/components/Dialog";
import { useAppDispatch } from "@/src/hooks/store";
import { toastShown } from "@/src/store/slices/toastSlice";
import type { AppThunk } from "@/src/store/types";

import { ErrorNotice } from "./ErrorNotice";
import { useSyncAction } from "./useSyncAction";

interface ConfirmationDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  request: AppThunk<Promise<void>>;
  successMessage: string;
  onClose: () => void;
}

/** Confirms `request`, and stays open with the error if it fails. */
export function ConfirmationDialog(props: ConfirmationDialogProps): ReactNode {
  const { title, message, confirmLabel, request, successMessage, onClose } = props;
  const dispatch = useAppDispatch();
  const { runAction, isBusy, errorMessage } = useSyncAction();

  async function sendRequest(): Promise<void> {
    await dispatch(request);
    dispatch(toastShown(successMessage));
    onClose();
  }

  return (
    <Dialog
      title={title}
      message={message}
      confirm={{
        label: confirmLabel,
        variant: "destructive",
        isBusy,
        onPress: () => runAction(sendRequest),
      }}
      onDismiss={() => !isBusy && onClose()}
    >
      <ErrorNotice message={errorMessage} />
    </Dialog>
  );
}
