import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import { DEFAULT_SETTINGS, type Settings } from '../../domain/settings/settings';
import { resetAllState } from '../resetAllState';

interface SettingsState {
  values: Settings;
  isLoaded: boolean;
  /** The values that are not known to be stored. Each write carries all of them. */
  unsavedValues: Partial<Settings>;
}

const initialState: SettingsState = {
  values: DEFAULT_SETTINGS,
  isLoaded: false,
  unsavedValues: {},
};

const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    applySettings(state, { payload }: PayloadAction<Partial<Settings>>) {
      Object.assign(state.values, payload, state.unsavedValues);
      state.isLoaded = true;
    },
    editSettings(state, { payload }: PayloadAction<Partial<Settings>>) {
      Object.assign(state.values, payload);
      Object.assign(state.unsavedValues, payload);
    },
    /** `payload` is the `unsavedValues` object that was written; a later edit stays unsaved. */
    markSettingsSaved(state, { payload }: PayloadAction<Partial<Settings>>) {
      if (original(state)?.unsavedValues === payload) {
        state.unsavedValues = {};
      }
    },
  },
  extraReducers: builder => builder.addCase(resetAllState, () => initialState),
  selectors: {
    selectSettings: state => state.values,
    selectAreSettingsLoaded: state => state.isLoaded,
  },
});

export const settingsReducer = settingsSlice.reducer;
export const { applySettings, editSettings, markSettingsSaved } = settingsSlice.actions;
export const { selectSettings, selectAreSettingsLoaded } = settingsSlice.selectors;
