import { createSlice } from "@reduxjs/toolkit";
import * as v from "valibot";

export const activeSessionSchema = v.object({});

export const activeSessionSlice = createSlice({
  name: "activeSession",
  initialState: {},
  reducers: {},
});
