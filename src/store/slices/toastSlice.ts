import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

/** The brief message at the bottom of the screen, or `null`. */
export const toastSlice = createSlice({
  name: "toast",
  initialState: null as { message: string } | null,
  reducers: {
    toastShown: (_state, action: PayloadAction<string>) => ({ message: action.payload }),
    toastDismissed: () => null,
  },
});

export const { toastShown, toastDismissed } = toastSlice.actions;
