import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { DEFAULT_SETTINGS, type Settings } from '../../domain/settings/settings';

const settingsSlice = createSlice({
  name: 'settings',
  initialState: { values: DEFAULT_SETTINGS, isLoaded: false },
  reducers: {
    applySettings(state, { payload }: PayloadAction<Partial<Settings>>) {
      Object.assign(state.values, payload);
      state.isLoaded = true;
    },
  },
  selectors: {
    selectSettings: state => state.values,
    selectAreSettingsLoaded: state => state.isLoaded,
  },
});

export const settingsReducer = settingsSlice.reducer;
export const { applySettings } = settingsSlice.actions;
export const { selectSettings, selectAreSettingsLoaded } = settingsSlice.selectors;
