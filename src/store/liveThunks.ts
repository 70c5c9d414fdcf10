import { computeGuidance } from '../domain/guidance/computeGuidance';
import type { Effect } from '../domain/guidance/guidanceSchema';
import {
  decodeMeshSnapshot,
  encodeMeshFrame,
  type MeshSnapshot,
} from '../domain/mesh/meshSnapshot';
import type { StoreThunk } from './createStore';
import { selectDraftGuidance, selectSaveStatus } from './reviewSelectors';
import { applyAutoCorrect, beginSave, discardDraft, setSaveStatus } from './slices/draftSlice';
import { beginFreeze, openSheet, setFrozenFace, startPreview } from './slices/liveSlice';
import { createPlan } from './planThunks';
import { updateDisplay, type DisplayState } from './slices/reviewSlice';
import { showToast } from './slices/shellSlice';

const CAPTURE_FAILURE = {
  kind: 'error',
  message: 'Could not read your face – look at the camera and try again',
} as const;

/**
 * Freezes unless already frozen, then calls `onFrozen` in the same task, so that both changes are
 * rendered together. It is not called after a failure or during another freeze.
 */
export function freezeFace(
  onFrozen?: (meshSnapshot: MeshSnapshot) => void,
): StoreThunk<Promise<void>> {
  return async (dispatch, getState, { faceTracker }) => {
    if (getState().live.isFreezing) {
      return;
    }
    try {
      let { frozenFace } = getState().live;
      if (!frozenFace) {
        dispatch(beginFreeze());
        const { frame, projection } = await faceTracker.freezePreview();
        frozenFace = { meshSnapshot: encodeMeshFrame(frame), projection };
        dispatch(setFrozenFace(frozenFace));
      }
      onFrozen?.(frozenFace.meshSnapshot);
    } catch {
      dispatch(resumeFace());
      dispatch(showToast(CAPTURE_FAILURE));
    }
  };
}

/** Releases the frozen picture and mesh. */
export function resumeFace(): StoreThunk {
  return (dispatch, _getState, { faceTracker }) => {
    faceTracker.resumePreview();
    dispatch(setFrozenFace(null));
  };
}

export function runAutoCorrect(): StoreThunk<Promise<void>> {
  return dispatch =>
    dispatch(
      freezeFace(meshSnapshot => {
        // A degenerate mesh must throw here, before a selector derives a plan from it.
        computeGuidance(decodeMeshSnapshot(meshSnapshot).vertices);
        dispatch(applyAutoCorrect(meshSnapshot));
      }),
    );
}

export function startPainting(): StoreThunk<Promise<void>> {
  return dispatch =>
    dispatch(
      freezeFace(() => {
        dispatch(openSheet('paint'));
        dispatch(updateDisplay({ scope: 'live', displayMode: 'map' }));
      }),
    );
}

/** Shows one principle on Live View's face without changing the draft. */
export function previewPrinciple(
  effect: Effect,
  displayMode: DisplayState['displayMode'],
): StoreThunk {
  return dispatch => {
    dispatch(startPreview(effect));
    dispatch(updateDisplay({ scope: 'live', displayMode, showPatches: true, isUndone: false }));
  };
}

export function startNewPlan(): StoreThunk {
  return dispatch => {
    dispatch(discardDraft());
    dispatch(resumeFace());
  };
}

/** Stores the draft as a new plan, once. A failed save keeps the draft and can be retried. */
export function saveDraft(): StoreThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const state = getState();
    const { meshSnapshot } = state.draft;
    if (!meshSnapshot || selectSaveStatus(state) !== 'unsaved') {
      return;
    }
    const guidance = selectDraftGuidance(state);
    const { overlayId } = state.review.live;
    dispatch(beginSave({ overlayId }));
    const isSaved = await dispatch(createPlan({ meshSnapshot, guidance, overlayId }));
    // A draft that changed during the write has its own status.
    if (selectDraftGuidance(getState()) === guidance) {
      dispatch(setSaveStatus(isSaved ? 'saved' : 'unsaved'));
    }
  };
}
