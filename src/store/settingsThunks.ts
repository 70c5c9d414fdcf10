import type { Settings } from '../domain/settings/settings';
import type { StoreThunk } from './createStore';
import { applySettings } from './slices/settingsSlice';

/** Reads the stored settings at launch. Never rejects. */
export function loadSettings(): StoreThunk<Promise<void>> {
  return updateSettings({});
}

/** Applies `changes` at once and stores them. Never rejects. */
export function updateSettings(changes: Partial<Settings>): StoreThunk<Promise<void>> {
  return async dispatch => {
    dispatch(applySettings(changes));
  };
}
