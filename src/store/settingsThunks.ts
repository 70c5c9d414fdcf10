import type { Settings } from '../domain/settings/settings';
import type { StoreThunk } from './createStore';
import { resumeFace } from './liveThunks';
import { finishDeletion } from './planThunks';
import { resetAllState } from './resetAllState';
import { applySettings, editSettings, markSettingsSaved } from './slices/settingsSlice';
import { SAVE_FAILURE_MESSAGE, showStorageError } from './storageErrors';

/** Reads the stored settings at launch, or keeps the defaults and says why. Never rejects. */
export function loadSettings(): StoreThunk<Promise<void>> {
  return async (dispatch, _getState, { repository }) => {
    try {
      dispatch(applySettings(await repository.readSettings()));
    } catch (error) {
      dispatch(applySettings({}));
      dispatch(showStorageError(error));
    }
  };
}

/** Applies `changes` at once and stores them, with any that failed before. Never rejects. */
export function updateSettings(changes: Partial<Settings>): StoreThunk<Promise<void>> {
  return async (dispatch, getState, { repository }) => {
    dispatch(editSettings(changes));
    const { unsavedValues } = getState().settings;
    try {
      await repository.writeSettings(unsavedValues);
      dispatch(markSettingsSaved(unsavedValues));
    } catch (error) {
      dispatch(showStorageError(error, SAVE_FAILURE_MESSAGE));
    }
  };
}

/** Deletes every plan, setting and cached export, and resets the store. Never rejects. */
export function deleteAllData(): StoreThunk<Promise<void>> {
  return async (dispatch, _getState, { repository }) => {
    try {
      await repository.deleteAllRows();
    } catch (error) {
      dispatch(
        showStorageError(error, 'Could not delete your data – free some space and try again'),
      );
      return;
    }
    dispatch(resetAllState());
    dispatch(resumeFace());
    await dispatch(finishDeletion('All data deleted'));
  };
}
