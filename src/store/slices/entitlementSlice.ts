import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import { type Entitlement, NO_ENTITLEMENT } from "@/src/lib/records/entitlement";

/** The last entitlement that the store reported, so that Plus works offline. */
export const entitlementSlice = createSlice({
  name: "entitlement",
  initialState: NO_ENTITLEMENT,
  reducers: {
    entitlementChanged(state, action: PayloadAction<Entitlement>) {
      // Assigning equal fields keeps the state's identity, so an unchanged answer causes no write.
      Object.assign(state, action.payload);
    },
  },
});

export const { entitlementChanged } = entitlementSlice.actions;
