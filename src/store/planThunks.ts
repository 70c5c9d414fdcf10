import { nanoid } from 'nanoid';
import { formatDefaultName, normaliseNotes } from '../domain/plan/planFields';
import type { Plan } from '../domain/plan/planSchema';
import { sharePlan } from '../services/export/sharePlan';
import type { StoreThunk } from './createStore';
import { retryUnsavedNotes } from './notesThunks';
import { setSaveStatus } from './slices/draftSlice';
import {
  addPlanPage,
  recordCreatedPlan,
  removePlan,
  selectUnsavedNotes,
  setLibraryFault,
  setPlanName,
} from './slices/plansSlice';
import { showToast } from './slices/shellSlice';
import {
  describeStorageError,
  getDatabaseFault,
  SAVE_FAILURE_MESSAGE,
  showStorageError,
} from './storageErrors';

/** Stores a new plan, shows the outcome in a toast, and resolves with whether it was stored. */
export function createPlan(
  content: Pick<Plan, 'meshSnapshot' | 'guidance' | 'overlayId'>,
): StoreThunk<Promise<boolean>> {
  return async (dispatch, _getState, { repository }) => {
    const id = nanoid();
    const createdAt = new Date().toISOString();
    try {
      await repository.insertPlan({
        ...content,
        id,
        name: formatDefaultName(createdAt),
        createdAt,
        updatedAt: createdAt,
        notes: '',
        status: 'saved',
      });
    } catch (error) {
      dispatch(showStorageError(error, SAVE_FAILURE_MESSAGE));
      return false;
    }
    dispatch(recordCreatedPlan(id));
    dispatch(showToast({ kind: 'success', message: 'Saved to Plans' }));
    return true;
  };
}

/** Reads the library's first page, or the next one if there is any. Never rejects. */
export function loadPlanPage(): StoreThunk<Promise<void>> {
  return async (dispatch, getState, { repository }) => {
    const { status, summaries, totalCount } = getState().plans.library;
    const offset = summaries.length;
    if (status === 'ready' && offset >= totalCount) {
      return;
    }
    try {
      dispatch(addPlanPage({ ...(await repository.listPlans(offset)), offset }));
    } catch (error) {
      dispatch(setLibraryFault(getDatabaseFault(error)));
    }
  };
}

/** Resolves with the plan and its notes as last typed, or null if unreadable. Never rejects. */
export function readPlan(planId: string): StoreThunk<Promise<Plan | null>> {
  return async (_dispatch, getState, { repository }) => {
    const unsavedNotes = selectUnsavedNotes(getState(), planId);
    const plan = await repository.readPlan(planId).catch(() => null);
    return plan && unsavedNotes ? { ...plan, notes: normaliseNotes(unsavedNotes.text) } : plan;
  };
}

/** Stores a normalised `name`. Resolves with null, or with the message of the failure. */
export function renamePlan(planId: string, name: string): StoreThunk<Promise<string | null>> {
  return async (dispatch, _getState, { repository }) => {
    try {
      await repository.updateName(planId, name);
    } catch (error) {
      return describeStorageError(error, SAVE_FAILURE_MESSAGE);
    }
    dispatch(setPlanName({ planId, name }));
    return null;
  };
}

/** Removes the cached exports, which may be copies of deleted plans, and shows `message`. */
export function finishDeletion(message: string): StoreThunk<Promise<void>> {
  return async (dispatch, _getState, { fileSharer }) => {
    try {
      await fileSharer.clearCachedFiles();
      dispatch(showToast({ kind: 'success', message }));
    } catch {
      dispatch(
        showToast({ kind: 'error', message: `${message}, but an exported copy may remain` }),
      );
    }
  };
}

/** Shows the outcome in a toast, and resolves with whether the plan was deleted. */
export function deletePlan(planId: string): StoreThunk<Promise<boolean>> {
  return async (dispatch, getState, { repository }) => {
    try {
      await repository.deletePlan(planId);
    } catch (error) {
      dispatch(
        showStorageError(error, 'Could not delete the plan – free some space and try again'),
      );
      return false;
    }
    dispatch(removePlan(planId));
    const { plans, draft } = getState();
    if (planId === plans.lastCreatedPlanId && draft.saveStatus === 'saved') {
      dispatch(setSaveStatus('unsaved'));
    }
    await Promise.all([dispatch(finishDeletion('Plan deleted')), dispatch(retryUnsavedNotes())]);
    return true;
  };
}

/** Shares the plan as a TXT file. Never rejects. */
export function exportPlan(planId: string): StoreThunk<Promise<void>> {
  return async (dispatch, _getState, { fileSharer }) => {
    const plan = await dispatch(readPlan(planId));
    if (!plan) {
      dispatch(
        showToast({ kind: 'error', message: 'Could not export – this plan cannot be read' }),
      );
      return;
    }
    try {
      await sharePlan(fileSharer, plan);
    } catch {
      dispatch(
        showToast({ kind: 'error', message: 'Could not export – free some space and try again' }),
      );
    }
  };
}
