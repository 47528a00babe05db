/** Actions that several features dispatch or react to. */
import { createAction } from "@reduxjs/toolkit";

import type { RecordOrigin } from "@/src/lib/records/mergeRecords";
import type { RecordSet } from "@/src/lib/records/recordSet";

export type StatisticsEvent =
  | "onboardingCompleted"
  | "callAnswered"
  | "callSnoozed"
  | "threeBreathsCompleted"
  | "quickSessionCompleted"
  | "windDownCompleted"
  | "letterOpened"
  | "paywallOpened"
  | "purchaseCompleted";

/** The app became visible with its storage loaded, at launch or on return. */
export const appForegrounded = createAction("app/foregrounded");
export const appBackgrounded = createAction("app/backgrounded");

/** Resets all stored state except the entitlement. */
export const dataErased = createAction("app/dataErased");

export const recordsMerged = createAction<{ records: RecordSet; origin: RecordOrigin }>(
  "app/recordsMerged",
);

export const statisticsEventOccurred = createAction<StatisticsEvent>("app/statisticsEventOccurred");
