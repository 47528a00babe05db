import { createSlice } from "@reduxjs/toolkit";

export const deliverySlice = createSlice({ name: "delivery", initialState: {}, reducers: {} });
