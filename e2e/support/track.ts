import type { Page } from "@playwright/test";

declare global {
  interface Window {
    /** The element that plays the session's track, which the app never adds to the document. */
    track?: HTMLMediaElement;
  }
}

/** Exposes the session's track as `window.track`. Call it before the app is opened. */
export function exposeTrack(page: Page) {
  return page.addInitScript(() => {
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () {
      if (this.src.startsWith("blob:")) window.track = this;
      return play.call(this);
    };
  });
}

export function waitForTrackPosition(page: Page, position: number) {
  return page.waitForFunction((minimum) => (window.track?.currentTime ?? 0) > minimum, position);
}

/** Moves the playing track, which moves everything that follows its position. */
export async function seekTrack(page: Page, position: number) {
  await waitForTrackPosition(page, 0);
  await page.evaluate((newPosition) => {
    if (window.track) window.track.currentTime = newPosition;
  }, position);
}
