import { useState } from "react";

interface BusyTask {
  isBusy: boolean;
  /** Does nothing while an earlier task is running. */
  runTask(task: () => Promise<unknown>): Promise<void>;
}

function waitForPaint(): Promise<void> {
  return new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
}

/** Runs a task that can block JavaScript for seconds, after its spinner has been drawn. */
export function useBusyTask(): BusyTask {
  const [isBusy, setIsBusy] = useState(false);

  async function runTask(task: () => Promise<unknown>): Promise<void> {
    if (isBusy) return;
    setIsBusy(true);
    try {
      await waitForPaint();
      await task();
    } finally {
      setIsBusy(false);
    }
  }

  return { isBusy, runTask };
}
