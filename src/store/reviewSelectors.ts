import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { computeGuidance } from '../domain/guidance/computeGuidance';
import type { Guidance } from '../domain/guidance/guidanceSchema';
import { createPrincipleGuidance } from '../domain/guidance/principleGuidance';
import { sortGuidance } from '../domain/guidance/stepOrder';
import { decodeMeshSnapshot, type MeshSnapshot } from '../domain/mesh/meshSnapshot';
import type { ReviewContent } from '../domain/plan/reviewContent';
import type { StoreState } from './createStore';
import type { SaveStatus } from './slices/draftSlice';
import type { DisplayState, ReviewScope } from './slices/reviewSlice';
import { selectSettings } from './slices/settingsSlice';

const NO_GUIDANCE: Guidance[] = [];

const getPrincipleGuidance = lruMemoize(createPrincipleGuidance);

export const selectDraftGuidance = createSelector(
  [
    (state: StoreState) => (state.draft.autoCorrectCount > 0 ? state.draft.meshSnapshot : null),
    (state: StoreState) => state.draft.manualItems,
  ],
  (meshSnapshot, manualItems): Guidance[] =>
    meshSnapshot
      ? computeGuidance(decodeMeshSnapshot(meshSnapshot).vertices, manualItems)
      : sortGuidance(manualItems),
);

/** A plan includes its overlay, so a saved draft with another overlay is unsaved. */
export function selectSaveStatus({ draft, review }: StoreState): SaveStatus {
  const isOverlayChanged = draft.savedOverlayId !== review.live.overlayId;
  return draft.saveStatus === 'saved' && isOverlayChanged ? 'unsaved' : draft.saveStatus;
}

export function selectDisplay(state: StoreState, scope: ReviewScope): DisplayState {
  return state.review[scope];
}

/** Returns the items on the face in `scope`, in the order shown. */
export function selectGuidance(state: StoreState, scope: ReviewScope): Guidance[] {
  if (scope === 'saved') {
    return state.review.savedPlan?.guidance ?? NO_GUIDANCE;
  }
  const { previewEffect } = state.live;
  return previewEffect ? getPrincipleGuidance(previewEffect) : selectDraftGuidance(state);
}

/** Changes with each new plan, preview and step, whose patches may lie outside a zoomed view. */
export function selectZoomResetKey(state: StoreState, scope: ReviewScope): string {
  const { panelMode, selectedGuidanceIds } = selectDisplay(state, scope);
  const stepItemId = panelMode === 'steps' ? selectedGuidanceIds[0] : null;
  return [state.draft.autoCorrectCount, state.live.previewEffect, stepItemId].join();
}

function selectOverlayOpacity(state: StoreState, overlayId: string | null): number {
  return state.review.overlayOpacities[overlayId ?? ''] ?? selectSettings(state).defaultOpacity;
}

function selectMeshSnapshot(state: StoreState, scope: ReviewScope): MeshSnapshot | null {
  return (scope === 'saved' ? state.review.savedPlan : state.live.frozenFace)?.meshSnapshot ?? null;
}

/** Returns what is drawn on the face in `scope`. The result keeps its identity until it changes. */
export const selectReviewContent = createSelector(
  [
    selectMeshSnapshot,
    selectGuidance,
    selectDisplay,
    (state: StoreState, scope: ReviewScope) =>
      selectOverlayOpacity(state, selectDisplay(state, scope).overlayId),
    (state: StoreState, scope: ReviewScope) =>
      scope === 'saved' || state.live.activeSheet === 'panel',
  ],
  (meshSnapshot, guidance, display, overlayOpacity, isPanelOpen): ReviewContent => {
    const isShown = !display.isUndone;
    return {
      meshSnapshot,
      guidance,
      overlayId: isShown ? display.overlayId : null,
      showIds: isShown && display.showIds,
      viewState: {
        showPatches: isShown && display.showPatches,
        showArrows: isShown && display.showArrows,
        showAxis: isShown && display.showAxis,
        overlayOpacity,
        selectedGuidanceIds: guidance
          .map(item => item.id)
          .filter(id => isPanelOpen && display.selectedGuidanceIds.includes(id)),
      },
    };
  },
);

export type LayerState = Pick<
  DisplayState,
  'showPatches' | 'showArrows' | 'showIds' | 'showAxis' | 'overlayId'
>;

/** Returns the layers that Live View draws, so all are off after "Undo all". */
export const selectLiveLayers = createSelector(
  [(state: StoreState) => selectReviewContent(state, 'live')],
  ({ overlayId, showIds, viewState: { showPatches, showArrows, showAxis } }): LayerState => ({
    showPatches,
    showArrows,
    showIds,
    showAxis,
    overlayId,
  }),
);

/** Returns what a paired viewer shows: the open saved plan, otherwise Live View's face. */
export function selectStreamContent(state: StoreState): ReviewContent {
  return selectReviewContent(state, state.review.savedPlan ? 'saved' : 'live');
}
