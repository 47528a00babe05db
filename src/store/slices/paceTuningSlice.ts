import { createSlice } from "@reduxjs/toolkit";
import * as v from "valibot";

export const paceTuningSchema = v.object({});

export const paceTuningSlice = createSlice({ name: "paceTuning", initialState: {}, reducers: {} });
