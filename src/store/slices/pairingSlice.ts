import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { createInactiveSession, type PairSession } from '../../domain/pairing/pairSession';
import { resetAllState } from '../resetAllState';

interface PairingState {
  session: PairSession;
  /** True while Pair headset is shown; elsewhere a toast reports the end of a session. */
  isScreenOpen: boolean;
}

const initialState: PairingState = { session: createInactiveSession(null), isScreenOpen: false };

/** Commands for the pairing middleware, which answers with `setPairSession`. */
export const startPairing = createAction('pairing/startPairing');
export const stopPairing = createAction('pairing/stopPairing');

const pairingSlice = createSlice({
  name: 'pairing',
  initialState,
  reducers: {
    setPairSession(state, { payload }: PayloadAction<PairSession>) {
      state.session = payload;
    },
    setPairingScreenOpen(state, { payload }: PayloadAction<boolean>) {
      state.isScreenOpen = payload;
    },
  },
  extraReducers: builder => builder.addCase(resetAllState, () => initialState),
  selectors: { selectPairSession: state => state.session },
});

export const pairingReducer = pairingSlice.reducer;
export const { setPairSession, setPairingScreenOpen } = pairingSlice.actions;
export const { selectPairSession } = pairingSlice.selectors;
