import { createSlice } from "@reduxjs/toolkit";
import * as v from "valibot";

export const statisticsSchema = v.object({});

export const statisticsSlice = createSlice({ name: "statistics", initialState: {}, reducers: {} });
