import { createSlice } from "@reduxjs/toolkit";
import * as v from "valibot";

export const syncSchema = v.object({});

export const syncSlice = createSlice({ name: "sync", initialState: {}, reducers: {} });
