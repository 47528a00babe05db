/** `scripts/buildServiceWorker.ts` bundles this worker and defines `PRECACHE_ENTRIES`. */
import { addPlugins, precacheAndRoute, type PrecacheEntry } from "workbox-precaching";
import { RangeRequestsPlugin } from "workbox-range-requests";

declare const PRECACHE_ENTRIES: PrecacheEntry[];
declare const self: {
  addEventListener(type: "activate" | "message", listener: (event: MessageEvent) => void): void;
  clients: { claim(): Promise<void> };
  importScripts(url: string): void;
  skipWaiting(): Promise<void>;
};

self.importScripts("/notification-worker.js");

// Safari plays audio only from partial responses.
addPlugins([new RangeRequestsPlugin()]);
precacheAndRoute(PRECACHE_ENTRIES, { ignoreURLParametersMatching: [/.*/] });

self.addEventListener("activate", () => self.clients.claim());
self.addEventListener("message", ({ data }) => {
  if (data === "activate") void self.skipWaiting();
});
