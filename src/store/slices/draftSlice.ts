import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import type { Guidance } from '../../domain/guidance/guidanceSchema';
import type { MeshSnapshot } from '../../domain/mesh/meshSnapshot';
import { resetAllState } from '../resetAllState';

export type SaveStatus = 'unsaved' | 'saving' | 'saved';

/** The inputs of Live View's plan. `selectDraftGuidance` derives its items. */
interface DraftState {
  /** The mesh that AutoCorrect last ran on, or else the one that was first painted. */
  meshSnapshot: MeshSnapshot | null;
  /** Zero while the draft holds only manual items. */
  autoCorrectCount: number;
  /** Oldest first. */
  manualItems: Guidance[];
  saveStatus: SaveStatus;
  /** The overlay that the latest save stored with the plan. */
  savedOverlayId: string | null;
}

const initialState: DraftState = {
  meshSnapshot: null,
  autoCorrectCount: 0,
  manualItems: [],
  saveStatus: 'unsaved',
  savedOverlayId: null,
};

const draftSlice = createSlice({
  name: 'draft',
  initialState,
  reducers: {
    applyAutoCorrect(state, { payload }: PayloadAction<MeshSnapshot>) {
      if (state.autoCorrectCount === 0 || original(state)?.meshSnapshot !== payload) {
        state.meshSnapshot = payload;
        state.saveStatus = 'unsaved';
      }
      state.autoCorrectCount++;
    },
    addManualItem(
      state,
      { payload }: PayloadAction<{ item: Guidance; meshSnapshot: MeshSnapshot }>,
    ) {
      state.meshSnapshot ??= payload.meshSnapshot;
      state.manualItems.push(payload.item);
      state.saveStatus = 'unsaved';
    },
    removeManualItem(state, { payload: guidanceId }: PayloadAction<string>) {
      state.manualItems = state.manualItems.filter(item => item.id !== guidanceId);
      state.saveStatus = 'unsaved';
      if (state.manualItems.length === 0 && state.autoCorrectCount === 0) {
        state.meshSnapshot = null;
      }
    },
    beginSave(state, { payload }: PayloadAction<{ overlayId: string | null }>) {
      state.saveStatus = 'saving';
      state.savedOverlayId = payload.overlayId;
    },
    setSaveStatus(state, { payload }: PayloadAction<SaveStatus>) {
      state.saveStatus = payload;
    },
    discardDraft: () => initialState,
  },
  extraReducers: builder => builder.addCase(resetAllState, () => initialState),
});

export const draftReducer = draftSlice.reducer;
export const {
  applyAutoCorrect,
  addManualItem,
  removeManualItem,
  beginSave,
  setSaveStatus,
  discardDraft,
} = draftSlice.actions;
