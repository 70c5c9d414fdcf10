import { computeGuidance } from '../domain/guidance/computeGuidance';
import type { Effect } from '../domain/guidance/guidanceSchema';
import {
  decodeMeshSnapshot,
  encodeMeshFrame,
  type MeshSnapshot,
} from '../domain/mesh/meshSnapshot';
import type { StoreThunk } from './createStore';
import { selectDraftGuidance } from './reviewSelectors';
import { applyAutoCorrect, discardDraft, setSaveStatus } from './slices/draftSlice';
import { beginFreeze, openSheet, setFrozenFace, setPreviewEffect } from './slices/liveSlice';
import { createPlan } from './planThunks';
import { updateDisplay, type DisplayState } from './slices/reviewSlice';
import { showToast } from './slices/shellSlice';

const CAPTURE_FAILURE = {
  kind: 'error',
  message: 'Could not read your face – look at the camera and try again',
} as const;

/** Freezes unless already frozen. Resolves with the frozen mesh, or null when there is none. */
export function freezeFace(): StoreThunk<Promise<MeshSnapshot | null>> {
  return async (dispatch, getState, { faceTracker }) => {
    const { frozenFace, isFreezing } = getState().live;
    if (!frozenFace && !isFreezing) {
      dispatch(beginFreeze());
      try {
        const { frame, projection } = await faceTracker.freezePreview();
        dispatch(setFrozenFace({ meshSnapshot: encodeMeshFrame(frame), projection }));
      } catch {
        dispatch(resumeFace());
        dispatch(showToast(CAPTURE_FAILURE));
      }
    }
    return getState().live.frozenFace?.meshSnapshot ?? null;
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
  return async dispatch => {
    const meshSnapshot = await dispatch(freezeFace());
    if (!meshSnapshot) {
      return;
    }
    try {
      // A degenerate mesh must be rejected here, before a selector derives a plan from it.
      computeGuidance(decodeMeshSnapshot(meshSnapshot).vertices);
    } catch {
      dispatch(resumeFace());
      dispatch(showToast(CAPTURE_FAILURE));
      return;
    }
    dispatch(applyAutoCorrect(meshSnapshot));
  };
}

export function startPainting(): StoreThunk<Promise<void>> {
  return async dispatch => {
    if (await dispatch(freezeFace())) {
      dispatch(updateDisplay({ scope: 'live', displayMode: 'map' }));
      dispatch(openSheet('paint'));
    }
  };
}

/** Shows one principle on Live View's face without changing the draft. */
export function previewPrinciple(
  effect: Effect,
  displayMode: DisplayState['displayMode'],
): StoreThunk {
  return dispatch => {
    dispatch(setPreviewEffect(effect));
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
    const { meshSnapshot, saveStatus } = state.draft;
    if (!meshSnapshot || saveStatus !== 'unsaved') {
      return;
    }
    const guidance = selectDraftGuidance(state);
    dispatch(setSaveStatus('saving'));
    const isSaved = await dispatch(
      createPlan({ meshSnapshot, guidance, overlayId: state.review.live.overlayId }),
    );
    // A draft that changed during the write has its own status.
    if (selectDraftGuidance(getState()) === guidance) {
      dispatch(setSaveStatus(isSaved ? 'saved' : 'unsaved'));
    }
  };
}
