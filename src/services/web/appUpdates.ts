import { HOUR_MS } from "@/src/constants/time";

/**
 * Activates an update that was downloaded earlier, and reloads into it. It resolves only if there
 * is none. An update is never activated later, because that deletes the files of the running app.
 */
export async function activateDownloadedUpdate(): Promise<void> {
  const worker = (await navigator.serviceWorker.getRegistration())?.waiting;
  if (!worker) return;

  await new Promise(() => {
    worker.addEventListener("statechange", () => window.location.reload());
    worker.postMessage("activate");
  });
}

/** Caches the app for offline use, and looks for an update now and each hour. */
export async function registerServiceWorker(onUpdateDownloaded: () => void): Promise<void> {
  const registration = await navigator.serviceWorker.register("/service-worker.js");

  function reportDownload(): void {
    if (registration.waiting && registration.active) onUpdateDownloaded();
  }

  function watchDownload(): void {
    registration.installing?.addEventListener("statechange", reportDownload);
  }

  function checkForUpdate(): void {
    // The check fails while offline, and the next one repeats it.
    registration.update().catch(() => {});
  }

  // The browser's own check can have started, or finished, since `activateDownloadedUpdate`.
  reportDownload();
  watchDownload();
  registration.addEventListener("updatefound", watchDownload);
  checkForUpdate();
  setInterval(checkForUpdate, HOUR_MS);
}
