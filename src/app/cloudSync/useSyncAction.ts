import { useCallback, useRef, useState } from "react";

import { useAppDispatch } from "@/src/hooks/store";
import { classifyError } from "@/src/store/sync/failures";

import { getActionFailureMessage } from "./failureMessages";

interface SyncAction {
  /** Runs `task`, unless one is running, and keeps the message for its failure. */
  runAction: (task: () => Promise<unknown>) => Promise<void>;
  isBusy: boolean;
  errorMessage: string | null;
  clearError: () => void;
}

export function useSyncAction(): SyncAction {
  const dispatch = useAppDispatch();
  const isRunning = useRef(false);
  const [isBusy, setIsBusy] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  const runAction = useCallback(
    async (task: () => Promise<unknown>) => {
      if (isRunning.current) return;
      isRunning.current = true;
      setIsBusy(true);
      setErrorMessage(null);
      try {
        await task();
      } catch (error) {
        const failure = await dispatch(classifyError(error));
        setErrorMessage(failure && getActionFailureMessage(failure));
      } finally {
        isRunning.current = false;
        setIsBusy(false);
      }
    },
    [dispatch],
  );

  return { runAction, isBusy, errorMessage, clearError: () => setErrorMessage(null) };
}
