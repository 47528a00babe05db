import { type ReactNode, useState } from "react";

import { Button } from "@/src/components/Button";
import { CatMessage } from "@/src/components/CatMessage";
import { Screen } from "@/src/components/Screen";
import { useAppDispatch } from "@/src/hooks/store";
import { loadStorage } from "@/src/store/persistence/thunks";
import type { ReadFailure } from "@/src/store/slices/storageSlice";
import { toastShown } from "@/src/store/slices/toastSlice";

const MESSAGES: Record<ReadFailure, { title: string; message: string }> = {
  unreadable: {
    title: "Purrtide can't open your history",
    message: "Nothing was changed or erased. If trying again doesn't help, restart this device.",
  },
  newerVersion: {
    title: "Purrtide needs an update",
    message: "A newer version saved your history. Nothing was changed. Update the app to open it.",
  },
};

export function StorageErrorScreen({ failure }: { failure: ReadFailure }): ReactNode {
  const dispatch = useAppDispatch();
  const [isRetrying, setIsRetrying] = useState(false);

  async function retry(): Promise<void> {
    setIsRetrying(true);
    if (!(await dispatch(loadStorage()))) dispatch(toastShown("It still won't open."));
    setIsRetrying(false);
  }

  return (
    <Screen>
      <CatMessage {...MESSAGES[failure]}>
        <Button label="Retry" isBusy={isRetrying} onPress={retry} />
      </CatMessage>
    </Screen>
  );
}
