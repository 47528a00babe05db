import { createSlice } from "@reduxjs/toolkit";
import * as v from "valibot";

export const callsSchema = v.object({});

export const callsSlice = createSlice({ name: "calls", initialState: {}, reducers: {} });
