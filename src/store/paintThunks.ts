import { nanoid } from 'nanoid';
import {
  createManualGuidance,
  MAX_MANUAL_COUNT,
  type PaintOption,
} from '../domain/guidance/manualGuidance';
import { DEFAULT_TREATMENTS } from '../domain/guidance/treatments';
import { findBrushVertices } from '../domain/mesh/brush';
import { decodeMeshSnapshot } from '../domain/mesh/meshSnapshot';
import type { StoreThunk } from './createStore';
import { addManualItem, removeManualItem } from './slices/draftSlice';
import { closeSheet, openSheet } from './slices/liveSlice';
import { extendStroke, revertLastEdit, selectPaintedItemId } from './slices/paintSlice';
import { updateDisplay } from './slices/reviewSlice';
import { showToast } from './slices/shellSlice';

const LIMIT_MESSAGE = `A plan holds up to ${MAX_MANUAL_COUNT} painted items – remove one in the panel. Your selection is kept.`;

/** Adds the brush's area round `touchedVertexIds` to the current stroke. */
export function applyBrush(touchedVertexIds: readonly number[]): StoreThunk {
  return (dispatch, getState) => {
    dispatch(extendStroke(findBrushVertices(touchedVertexIds, getState().paint.brushRadius)));
  };
}

/** Turns the selection into a manual item. At `MAX_MANUAL_COUNT` it keeps the selection instead. */
export function paintSelection(option: PaintOption): StoreThunk {
  return (dispatch, getState) => {
    const { draft, live, paint } = getState();
    const vertexIds = paint.selectedVertexIds;
    if (vertexIds.length === 0 || !live.frozenFace) {
      return;
    }
    if (draft.manualItems.length >= MAX_MANUAL_COUNT) {
      dispatch(showToast({ kind: 'error', message: LIMIT_MESSAGE }));
      return;
    }
    const { meshSnapshot } = live.frozenFace;
    const { vertices } = decodeMeshSnapshot(meshSnapshot);
    const item = createManualGuidance({ id: nanoid(), vertexIds, option, vertices });
    dispatch(addManualItem({ item, meshSnapshot }));
  };
}

/** Undoes the last tap, stroke, clearing or choice of colour. */
export function undoPaintEdit(): StoreThunk {
  return (dispatch, getState) => {
    const guidanceId = selectPaintedItemId(getState());
    if (guidanceId) {
      dispatch(removeManualItem(guidanceId));
    }
    dispatch(revertLastEdit());
  };
}

/** Replaces the item that the last edit made with one of `option`. */
export function repaintLastItem(option: PaintOption): StoreThunk {
  return dispatch => {
    dispatch(undoPaintEdit());
    dispatch(paintSelection(option));
  };
}

/**
 * Keeps a leftover selection as a cyan item and leaves Paint. The panel opens at the new items, or
 * so that one can be removed when the selection did not fit.
 */
export function finishPainting(): StoreThunk {
  return (dispatch, getState) => {
    dispatch(paintSelection(DEFAULT_TREATMENTS.select));
    const { edits, selectedVertexIds } = getState().paint;
    const selectedGuidanceIds = edits.flatMap(edit => edit.guidanceId ?? []);
    if (selectedGuidanceIds.length > 0 || selectedVertexIds.length > 0) {
      dispatch(updateDisplay({ scope: 'live', panelMode: 'list', selectedGuidanceIds }));
      dispatch(openSheet('panel'));
    } else {
      dispatch(closeSheet());
    }
  };
}
