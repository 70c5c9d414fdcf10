import { createSlice, isAnyOf, original, type PayloadAction } from '@reduxjs/toolkit';
import { resetAllState } from '../resetAllState';
import { addManualItem, discardDraft } from './draftSlice';
import { openSheet } from './liveSlice';

/** One undoable step. Toggling the same vertices again reverses it. */
interface PaintEdit {
  toggledVertexIds: number[];
  /** The manual item that the step made from those vertices. */
  guidanceId?: string;
}

interface PaintState {
  /** Outlives the sheet, so that closing it loses nothing. */
  selectedVertexIds: number[];
  brushRadius: number;
  /** The steps since the sheet opened, oldest first. */
  edits: PaintEdit[];
  /** True while the last edit is a stroke that is still being drawn. */
  isStrokeOpen: boolean;
}

const initialState: PaintState = {
  selectedVertexIds: [],
  brushRadius: 2,
  edits: [],
  isStrokeOpen: false,
};

function subtractIds(vertexIds: readonly number[], excludedIds: readonly number[]): number[] {
  const excludedIdSet = new Set(excludedIds);
  return vertexIds.filter(vertexId => !excludedIdSet.has(vertexId));
}

/** Returns the selection before the current action. Reading it through Immer's proxy is slow. */
const getSelection = (state: PaintState): number[] => original(state)!.selectedVertexIds;

function toggleSelection(state: PaintState, vertexIds: readonly number[]): void {
  const selection = getSelection(state);
  state.selectedVertexIds = subtractIds(selection, vertexIds).concat(
    subtractIds(vertexIds, selection),
  );
  state.isStrokeOpen = false;
}

function applyEdit(state: PaintState, edit: PaintEdit): void {
  toggleSelection(state, edit.toggledVertexIds);
  state.edits.push(edit);
}

function revertEdit(state: PaintState): void {
  toggleSelection(state, state.edits.pop()?.toggledVertexIds ?? []);
}

const paintSlice = createSlice({
  name: 'paint',
  initialState,
  reducers: {
    toggleVertex(state, { payload: vertexId }: PayloadAction<number>) {
      applyEdit(state, { toggledVertexIds: [vertexId] });
    },
    extendStroke(state, { payload: vertexIds }: PayloadAction<number[]>) {
      const addedIds = subtractIds(vertexIds, getSelection(state));
      if (addedIds.length > 0) {
        if (!state.isStrokeOpen) {
          state.edits.push({ toggledVertexIds: [] });
          state.isStrokeOpen = true;
        }
        state.edits[state.edits.length - 1].toggledVertexIds.push(...addedIds);
        state.selectedVertexIds = getSelection(state).concat(addedIds);
      }
    },
    endStroke(state, { payload }: PayloadAction<{ isCancelled: boolean }>) {
      if (state.isStrokeOpen && payload.isCancelled) {
        revertEdit(state);
      }
      state.isStrokeOpen = false;
    },
    clearSelection(state) {
      applyEdit(state, { toggledVertexIds: getSelection(state) });
    },
    /** Restores the selection only; `undoPaintEdit` also removes the edit's item. */
    revertLastEdit: revertEdit,
    setBrushRadius(state, { payload }: PayloadAction<number>) {
      state.brushRadius = payload;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(addManualItem, (state, { payload }) => {
        applyEdit(state, { toggledVertexIds: getSelection(state), guidanceId: payload.item.id });
      })
      .addCase(openSheet, state => {
        state.edits = [];
        state.isStrokeOpen = false;
      })
      .addMatcher(isAnyOf(resetAllState, discardDraft), () => initialState),
  selectors: {
    selectPaintSelection: state => state.selectedVertexIds,
    selectHasSelection: state => state.selectedVertexIds.length > 0,
    /** Returns the ID of the item that the last edit made, if it made one. */
    selectPaintedItemId: (state): string | undefined =>
      state.edits[state.edits.length - 1]?.guidanceId,
  },
});

export const paintReducer = paintSlice.reducer;
export const {
  toggleVertex,
  extendStroke,
  endStroke,
  clearSelection,
  revertLastEdit,
  setBrushRadius,
} = paintSlice.actions;
export const { selectPaintSelection, selectHasSelection, selectPaintedItemId } =
  paintSlice.selectors;
