import type { WindowLock } from "@/src/services/windowLock";

const LOCK_NAME = "purrtide-window";

export function createWindowLock(): WindowLock {
  const channel = new BroadcastChannel(LOCK_NAME);
  let resolveAcquired: () => void;
  const acquired = new Promise<void>((resolve) => (resolveAcquired = resolve));

  /** The browser releases the lock when the page unloads. */
  function holdLock(): Promise<never> {
    channel.onmessage = null;
    resolveAcquired();
    return new Promise(() => {});
  }

  function enqueueRequest(): void {
    const controller = new AbortController();
    // Another window asked for the lock, so this one moves to the end of the queue.
    channel.onmessage = () => {
      controller.abort();
      enqueueRequest();
    };
    navigator.locks.request(LOCK_NAME, { signal: controller.signal }, holdLock).catch((error) => {
      if (!controller.signal.aborted) throw error;
    });
  }

  const wasFree = new Promise<boolean>((resolve) => {
    void navigator.locks.request(LOCK_NAME, { ifAvailable: true }, (lock) => {
      resolve(lock !== null);
      return lock ? holdLock() : enqueueRequest();
    });
  });

  return {
    wasFree,
    acquired,
    requestTakeover: () => channel.postMessage("takeover"),
    onTakeoverRequest(saveState) {
      channel.addEventListener("message", async () => {
        if (await saveState()) window.location.reload();
      });
    },
  };
}
