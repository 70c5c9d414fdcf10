import { createSlice } from '@reduxjs/toolkit';

const pairingSlice = createSlice({ name: 'pairing', initialState: {}, reducers: {} });

export const pairingReducer = pairingSlice.reducer;
