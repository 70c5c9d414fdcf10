import { createSlice } from '@reduxjs/toolkit';

const plansSlice = createSlice({ name: 'plans', initialState: {}, reducers: {} });

export const plansReducer = plansSlice.reducer;
