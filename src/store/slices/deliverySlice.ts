import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { DeliveryIssue, PushPermission } from "@/src/services/pushService";

interface DeliveryState {
  /** `null` until the system has been asked. */
  permission: PushPermission | null;
  issues: DeliveryIssue[];
  /** Whether the system rejected a request in the last reconciliation. */
  hasFailed: boolean;
}

const initialState: DeliveryState = { permission: null, issues: [], hasFailed: false };

export const deliverySlice = createSlice({
  name: "delivery",
  initialState,
  reducers: {
    deliveryChanged(state, action: PayloadAction<Partial<DeliveryState>>) {
      Object.assign(state, action.payload);
    },
  },
});

export const { deliveryChanged } = deliverySlice.actions;
