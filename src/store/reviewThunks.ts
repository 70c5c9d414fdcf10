import type { Guidance } from '../domain/guidance/guidanceSchema';
import { buildPlanSteps } from '../domain/plan/planSteps';
import type { StoreThunk } from './createStore';
import {
  selectDisplay,
  selectGuidance,
  selectLiveLayers,
  type LayerState,
} from './reviewSelectors';
import { openSheet } from './slices/liveSlice';
import { highlightItems, updateDisplay, type ReviewScope } from './slices/reviewSlice';

/** Shows the step that holds `item`, with its patch highlighted. */
export function showStep(scope: ReviewScope, item: Guidance): StoreThunk {
  return (dispatch, getState) => {
    const stepItems =
      buildPlanSteps(selectGuidance(getState(), scope)).find(items => items.includes(item)) ?? [];
    const selectedGuidanceIds = stepItems.map(({ id }) => id);
    dispatch(highlightItems({ scope, panelMode: 'steps', selectedGuidanceIds }));
  };
}

/** Handles a tap on the face. `item` is null for a tap beside every patch. */
export function selectItemOnFace(scope: ReviewScope, item: Guidance | null): StoreThunk {
  return (dispatch, getState) => {
    const { activeSheet, previewEffect } = getState().live;
    if (scope === 'live' && activeSheet !== 'panel') {
      if (!item || activeSheet || previewEffect) {
        return;
      }
      dispatch(openSheet('panel'));
    }
    if (selectDisplay(getState(), scope).panelMode === 'list') {
      dispatch(updateDisplay({ scope, selectedGuidanceIds: item ? [item.id] : [] }));
    } else if (item) {
      dispatch(showStep(scope, item));
    }
  };
}

/** Changes some of Live View's layers. After "Undo all" the others stay hidden. */
export function setLiveLayers(changes: Partial<LayerState>): StoreThunk {
  return (dispatch, getState) => {
    dispatch(
      updateDisplay({
        scope: 'live',
        ...selectLiveLayers(getState()),
        ...changes,
        isUndone: false,
      }),
    );
  };
}
