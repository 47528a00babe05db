import { createAction } from "@reduxjs/toolkit";

/** Syncs at once, and restarts the backoff. */
export const syncRequested = createAction("sync/requested");

export const networkReconnected = createAction("sync/networkReconnected");
