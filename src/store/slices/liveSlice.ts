import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Effect } from '../../domain/guidance/guidanceSchema';
import type { Matrix4 } from '../../domain/mesh/meshFrame';
import type { MeshSnapshot } from '../../domain/mesh/meshSnapshot';
import { resetAllState } from '../resetAllState';
import { applyAutoCorrect, discardDraft } from './draftSlice';

export type LiveSheetName = 'panel' | 'paint' | 'overlay' | 'concordance';

interface FrozenFace {
  meshSnapshot: MeshSnapshot;
  projection: Matrix4;
}

interface LiveState {
  frozenFace: FrozenFace | null;
  isFreezing: boolean;
  activeSheet: LiveSheetName | null;
  /** The principle that "Try it on my face" shows in place of the draft. */
  previewEffect: Effect | null;
  /** The sheet that `endPreview` opens again. */
  sheetBeforePreview: LiveSheetName | null;
}

const initialState: LiveState = {
  frozenFace: null,
  isFreezing: false,
  activeSheet: null,
  previewEffect: null,
  sheetBeforePreview: null,
};

const liveSlice = createSlice({
  name: 'live',
  initialState,
  reducers: {
    beginFreeze(state) {
      state.isFreezing = true;
    },
    setFrozenFace(state, { payload }: PayloadAction<FrozenFace | null>) {
      state.frozenFace = payload;
      state.isFreezing = false;
    },
    openSheet(state, { payload }: PayloadAction<LiveSheetName>) {
      state.activeSheet = payload;
      state.previewEffect = null;
    },
    closeSheet(state) {
      state.activeSheet = null;
    },
    startPreview(state, { payload }: PayloadAction<Effect>) {
      if (!state.previewEffect) {
        state.sheetBeforePreview = state.activeSheet;
      }
      state.previewEffect = payload;
      state.activeSheet = null;
    },
    endPreview(state) {
      state.previewEffect = null;
      state.activeSheet = state.sheetBeforePreview;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(applyAutoCorrect, state => {
        state.activeSheet = 'panel';
        state.previewEffect = null;
      })
      .addCase(discardDraft, state => {
        state.activeSheet = null;
      })
      .addCase(resetAllState, () => initialState),
});

export const liveReducer = liveSlice.reducer;
export const { beginFreeze, setFrozenFace, openSheet, closeSheet, startPreview, endPreview } =
  liveSlice.actions;
