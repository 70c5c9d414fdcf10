import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface Toast {
  kind: 'success' | 'error';
  message: string;
}

/** State that belongs to no single screen. */
interface ShellState {
  toast: Toast | null;
  /** True while the focused screen shows a sheet, which hides the tab bar. */
  isSheetOpen: boolean;
  isInBackground: boolean;
  isMotionReduced: boolean;
}

const initialState: ShellState = {
  toast: null,
  isSheetOpen: false,
  isInBackground: false,
  isMotionReduced: false,
};

const shellSlice = createSlice({
  name: 'shell',
  initialState,
  reducers: {
    showToast(state, { payload }: PayloadAction<Toast>) {
      state.toast = { ...payload };
    },
    hideToast(state) {
      state.toast = null;
    },
    setSheetOpen(state, { payload }: PayloadAction<boolean>) {
      state.isSheetOpen = payload;
    },
    setInBackground(state, { payload }: PayloadAction<boolean>) {
      state.isInBackground = payload;
    },
    setMotionReduced(state, { payload }: PayloadAction<boolean>) {
      state.isMotionReduced = payload;
    },
  },
});

export const shellReducer = shellSlice.reducer;
export const { showToast, hideToast, setSheetOpen, setInBackground, setMotionReduced } =
  shellSlice.actions;
