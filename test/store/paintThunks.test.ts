import { MAX_MANUAL_COUNT } from '../../src/domain/guidance/manualGuidance';
import { DEFAULT_TREATMENTS } from '../../src/domain/guidance/treatments';
import { NEIGHBOUR_VERTEX_IDS } from '../../src/domain/mesh/topology';
import { createStore } from '../../src/store/createStore';
import { startPainting } from '../../src/store/liveThunks';
import {
  applyBrush,
  finishPainting,
  paintSelection,
  repaintLastItem,
  undoPaintEdit,
} from '../../src/store/paintThunks';
import { resetAllState } from '../../src/store/resetAllState';
import { discardDraft, removeManualItem } from '../../src/store/slices/draftSlice';
import { closeSheet } from '../../src/store/slices/liveSlice';
import {
  clearSelection,
  endStroke,
  selectPaintSelection,
  setBrushRadius,
  toggleVertex,
} from '../../src/store/slices/paintSlice';
import { createFakeServices } from '../support/fakeServices';

const { lift, soften, mattify } = DEFAULT_TREATMENTS;
const STROKE_END = endStroke({ isCancelled: false });

let store;

const dispatchActions = (...actions) => actions.forEach(action => store.dispatch(action));
const getSelection = () => selectPaintSelection(store.getState());
const getManualItems = () => store.getState().draft.manualItems;

beforeEach(async () => {
  store = createStore(await createFakeServices());
  await store.dispatch(startPainting());
  dispatchActions(setBrushRadius(1));
});

test('a tap toggles one vertex and the brush adds its radius', () => {
  dispatchActions(setBrushRadius(2), toggleVertex(1), toggleVertex(2), toggleVertex(1));
  expect(getSelection()).toEqual([2]);
  dispatchActions(applyBrush([600]), applyBrush([600]));
  expect(getSelection()).toEqual([2, 600, ...NEIGHBOUR_VERTEX_IDS[600]]);
});

test('undo reverses a clearing, each whole stroke and a tap, and skips empty strokes', () => {
  dispatchActions(toggleVertex(1));
  dispatchActions(applyBrush([1, 2]), applyBrush([3]), STROKE_END);
  dispatchActions(applyBrush([4]), STROKE_END, applyBrush([]), STROKE_END, clearSelection());
  expect(getSelection()).toEqual([]);
  for (const expectedSelection of [[1, 2, 3, 4], [1, 2, 3], [1], [], []]) {
    dispatchActions(undoPaintEdit());
    expect(getSelection()).toEqual(expectedSelection);
  }
});

test('a cancelled stroke removes only what it added', () => {
  const cancellation = endStroke({ isCancelled: true });
  dispatchActions(applyBrush([1]), STROKE_END, applyBrush([1, 2]), cancellation, cancellation);
  expect(getSelection()).toEqual([1]);
});

test('a colour makes an item, its alternative replaces it, and undo restores the selection', () => {
  dispatchActions(applyBrush([600, 601]), STROKE_END, paintSelection(lift));
  expect(getManualItems()).toMatchObject([{ ...lift, vertexIds: [600, 601], source: 'manual' }]);
  dispatchActions(repaintLastItem(soften));
  expect(getManualItems()).toMatchObject([{ ...soften, vertexIds: [600, 601] }]);
  expect(getSelection()).toEqual([]);
  dispatchActions(undoPaintEdit());
  expect(getManualItems()).toEqual([]);
  expect(getSelection()).toEqual([600, 601]);
});

test('Done keeps a leftover selection as a cyan item and opens the panel at the new items', () => {
  dispatchActions(toggleVertex(1), paintSelection(mattify), toggleVertex(2), finishPainting());
  expect(getManualItems()).toMatchObject([mattify, { colour: 'cyan', vertexIds: [2] }]);
  const { live, review } = store.getState();
  expect(live.activeSheet).toBe('panel');
  expect(review.live.selectedGuidanceIds).toEqual(getManualItems().map(item => item.id));
});

test('Done with an empty selection adds nothing and closes the sheet', () => {
  dispatchActions(paintSelection(mattify), finishPainting());
  expect(getManualItems()).toEqual([]);
  expect(store.getState().live.activeSheet).toBeNull();
});

test('the tenth item is refused, and its selection waits until another is removed', async () => {
  for (let vertexId = 0; vertexId <= MAX_MANUAL_COUNT; vertexId++) {
    dispatchActions(toggleVertex(vertexId), paintSelection(mattify));
  }
  expect(getManualItems()).toHaveLength(9);
  expect(store.getState().shell.toast.message).toContain('up to 9 painted items');
  dispatchActions(finishPainting());
  expect(store.getState().live.activeSheet).toBe('panel');

  dispatchActions(removeManualItem(getManualItems()[0].id), closeSheet());
  await store.dispatch(startPainting());
  dispatchActions(paintSelection(lift));
  expect(getManualItems()[8]).toMatchObject({ ...lift, vertexIds: [9] });
});

test('closing the sheet keeps the selection but ends the undo history', async () => {
  dispatchActions(toggleVertex(1), paintSelection(lift), toggleVertex(2), closeSheet());
  await store.dispatch(startPainting());
  dispatchActions(undoPaintEdit(), undoPaintEdit());
  expect(getSelection()).toEqual([2]);
  expect(getManualItems()).toHaveLength(1);
});

test.each([resetAllState(), discardDraft()])('$type resets the slice', action => {
  dispatchActions(toggleVertex(1), action);
  expect(store.getState().paint).toMatchObject({ selectedVertexIds: [], edits: [] });
});
