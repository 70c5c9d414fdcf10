import { findNotesError, normaliseNotes } from '../domain/plan/planFields';
import type { StoreThunk } from './createStore';
import { editNotes, selectUnsavedNotes, settleNotes } from './slices/plansSlice';
import { describeStorageError, SAVE_FAILURE_MESSAGE } from './storageErrors';

/** Writes `text`, and then the newest text that was typed during the write. */
function writeNotes(planId: string, text: string): StoreThunk<Promise<void>> {
  return async (dispatch, getState, { repository }) => {
    const notes = normaliseNotes(text);
    const error =
      findNotesError(notes) ??
      (await repository.updateNotes(planId, notes).then(
        () => null,
        writeError => describeStorageError(writeError, SAVE_FAILURE_MESSAGE),
      ));
    const newestText = selectUnsavedNotes(getState(), planId)?.text ?? text;
    if (newestText === text) {
      dispatch(settleNotes({ planId, error }));
    } else {
      await dispatch(writeNotes(planId, newestText));
    }
  };
}

/**
 * Stores `text` without a delay, so that no timer has to outlive the screen or the process. Text
 * that cannot be stored stays in the store with its error. Never rejects.
 */
export function saveNotes(planId: string, text: string): StoreThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const isWriting = selectUnsavedNotes(getState(), planId)?.isWriting;
    dispatch(editNotes({ planId, text }));
    if (!isWriting) {
      await dispatch(writeNotes(planId, text));
    }
  };
}

/** Writes again the notes of every plan whose last write failed. Never rejects. */
export function retryUnsavedNotes(): StoreThunk<Promise<void>> {
  return async (dispatch, getState) => {
    await Promise.all(
      Object.entries(getState().plans.unsavedNotes).map(
        ([planId, notes]) => notes?.error && dispatch(saveNotes(planId, notes.text)),
      ),
    );
  };
}
