import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { Link } from "@/src/lib/links/parseLink";

/** The latest link, until the app can act on it. */
export const pendingLinkSlice = createSlice({
  name: "pendingLink",
  initialState: null as Link | null,
  reducers: {
    linkReceived: (_state, action: PayloadAction<Link>) => action.payload,
    linkHandled: () => null,
  },
});

export const { linkReceived, linkHandled } = pendingLinkSlice.actions;
