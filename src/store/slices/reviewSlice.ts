import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import type { Guidance } from '../../domain/guidance/guidanceSchema';
import type { Segment } from '../../domain/measurement/ratios';
import type { MeshSnapshot } from '../../domain/mesh/meshSnapshot';
import { resetAllState } from '../resetAllState';
import { addManualItem, applyAutoCorrect, discardDraft, removeManualItem } from './draftSlice';
import { endPreview, openSheet, startPreview } from './liveSlice';

/** Live View and Plan detail each keep their own display state. */
export type ReviewScope = 'live' | 'saved';

export interface DisplayState {
  showPatches: boolean;
  showArrows: boolean;
  showIds: boolean;
  showAxis: boolean;
  overlayId: string | null;
  /** "Undo all" hides every layer and leaves the fields above as they are. */
  isUndone: boolean;
  displayMode: 'map' | 'effect';
  panelMode: 'list' | 'steps';
  selectedGuidanceIds: string[];
  /** Drawn by "Why here?" and Concordance: the first is solid and the second dashed. */
  measuredSegments: Segment[];
}

interface ReviewedPlan {
  meshSnapshot: MeshSnapshot;
  guidance: Guidance[];
  overlayId: string | null;
}

interface ReviewState extends Record<ReviewScope, DisplayState> {
  /** The plan that Plan detail has open. */
  savedPlan: ReviewedPlan | null;
  /** The fields of `live` that a preview changes, to restore when it ends. */
  displayBeforePreview: Partial<DisplayState> | null;
  /** By overlay ID; an overlay without an entry uses `Settings.defaultOpacity`. */
  overlayOpacities: Partial<Record<string, number>>;
}

/** The fields that a new or changed plan resets, so that it is seen in full. */
const PLAN_DISPLAY = {
  showPatches: true,
  showArrows: true,
  isUndone: false,
  displayMode: 'map',
  panelMode: 'list',
  selectedGuidanceIds: [],
} satisfies Partial<DisplayState>;

const INITIAL_DISPLAY: DisplayState = {
  ...PLAN_DISPLAY,
  showIds: false,
  showAxis: false,
  overlayId: null,
  measuredSegments: [],
};

const initialState: ReviewState = {
  live: INITIAL_DISPLAY,
  saved: INITIAL_DISPLAY,
  savedPlan: null,
  displayBeforePreview: null,
  overlayOpacities: {},
};

const reviewSlice = createSlice({
  name: 'review',
  initialState,
  reducers: {
    updateDisplay(
      state,
      {
        payload: { scope, ...changes },
      }: PayloadAction<{ scope: ReviewScope } & Partial<DisplayState>>,
    ) {
      Object.assign(state[scope], changes);
    },
    /** Selects items, and shows the layers that highlight them if none is visible. */
    highlightItems(
      state,
      {
        payload: { scope, ...selection },
      }: PayloadAction<
        { scope: ReviewScope } & Pick<DisplayState, 'panelMode' | 'selectedGuidanceIds'>
      >,
    ) {
      const display = Object.assign(state[scope], selection);
      display.isUndone = false;
      if (!display.showPatches && !display.showArrows) {
        display.showPatches = true;
        display.showArrows = true;
      }
    },
    setOverlayOpacity(state, { payload }: PayloadAction<{ overlayId: string; opacity: number }>) {
      state.overlayOpacities[payload.overlayId] = payload.opacity;
    },
    setReviewedPlan(state, { payload }: PayloadAction<ReviewedPlan | null>) {
      state.savedPlan = payload;
      state.saved = { ...INITIAL_DISPLAY, overlayId: payload?.overlayId ?? null };
    },
  },
  extraReducers: builder =>
    builder
      .addCase(resetAllState, () => initialState)
      .addCase(removeManualItem, ({ live }, { payload: guidanceId }) => {
        if (live.selectedGuidanceIds.includes(guidanceId)) {
          live.selectedGuidanceIds = [];
        }
      })
      .addCase(startPreview, state => {
        const { displayMode, showPatches, isUndone } = state.live;
        state.displayBeforePreview ??= { displayMode, showPatches, isUndone };
      })
      .addMatcher(isAnyOf(endPreview, openSheet, applyAutoCorrect), state => {
        Object.assign(state.live, state.displayBeforePreview);
        state.displayBeforePreview = null;
      })
      .addMatcher(isAnyOf(applyAutoCorrect, addManualItem, discardDraft), state => {
        Object.assign(state.live, PLAN_DISPLAY);
      }),
});

export const reviewReducer = reviewSlice.reducer;
export const { updateDisplay, highlightItems, setOverlayOpacity, setReviewedPlan } =
  reviewSlice.actions;
