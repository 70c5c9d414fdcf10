import { createStore } from '../../src/store/createStore';
import {
  freezeFace,
  previewPrinciple,
  resumeFace,
  runAutoCorrect,
  saveDraft,
  startNewPlan,
} from '../../src/store/liveThunks';
import { readPlan } from '../../src/store/planThunks';
import {
  selectDraftGuidance,
  selectSaveStatus,
  selectStreamContent,
} from '../../src/store/reviewSelectors';
import { setLiveLayers, showStep } from '../../src/store/reviewThunks';
import { addManualItem, removeManualItem } from '../../src/store/slices/draftSlice';
import { endPreview } from '../../src/store/slices/liveSlice';
import { setReviewedPlan, updateDisplay } from '../../src/store/slices/reviewSlice';
import { createFakeServices } from '../support/fakeServices';
import { createManualItem, createReplayVertices } from '../support/meshFixtures';

let faceTracker;
let store;
const getDraftGuidance = () => selectDraftGuidance(store.getState());

function paintItem(id) {
  return store.dispatch(
    freezeFace(meshSnapshot =>
      store.dispatch(addManualItem({ item: createManualItem(id), meshSnapshot })),
    ),
  );
}

beforeEach(async () => {
  const services = await createFakeServices();
  ({ faceTracker } = services);
  store = createStore(services);
  faceTracker.emitFrame(createReplayVertices('face1'));
});

test('runAutoCorrect freezes once when it is dispatched twice at the same time', async () => {
  await Promise.all([store.dispatch(runAutoCorrect()), store.dispatch(runAutoCorrect())]);
  expect(faceTracker.freezePreview).toHaveBeenCalledTimes(1);
  expect(getDraftGuidance()).toHaveLength(12);
  expect(store.getState().live.activeSheet).toBe('panel');
});

test('runAutoCorrect on another face replaces automatic items and keeps manual ones', async () => {
  await store.dispatch(runAutoCorrect());
  await paintItem('painted');
  store.dispatch(resumeFace());
  faceTracker.emitFrame(createReplayVertices('face6'));
  await store.dispatch(runAutoCorrect());

  const automaticRegions = getDraftGuidance()
    .filter(item => item.source === 'auto')
    .map(item => item.region);
  expect(automaticRegions).toEqual(expect.arrayContaining(['cheekboneLeft', 'cheekboneRight']));
  expect(automaticRegions).not.toContain('cheekbone');
  expect(getDraftGuidance()).toContainEqual(createManualItem('painted'));
});

test('removing a manual item restores the automatic item that the cap had cut', async () => {
  await store.dispatch(runAutoCorrect());
  const expectedGuidance = getDraftGuidance();
  await paintItem('painted');
  expect(getDraftGuidance()).toHaveLength(12);
  store.dispatch(removeManualItem('painted'));
  expect(getDraftGuidance()).toEqual(expectedGuidance);
});

test.each([
  [
    'freezePreview rejects',
    () => faceTracker.freezePreview.mockRejectedValueOnce(new Error('no face')),
  ],
  ['the mesh is degenerate', () => faceTracker.emitFrame(new Float32Array(3660))],
])(
  'runAutoCorrect keeps the draft, resumes and shows an error when %s',
  async (_, breakTracker) => {
    await store.dispatch(runAutoCorrect());
    const expectedGuidance = getDraftGuidance();
    store.dispatch(resumeFace());
    breakTracker();
    await store.dispatch(runAutoCorrect());

    expect(getDraftGuidance()).toBe(expectedGuidance);
    expect(store.getState().live).toMatchObject({ frozenFace: null, isFreezing: false });
    expect(store.getState().shell.toast.kind).toBe('error');
  },
);

test('isUndone hides every layer and changes no data', async () => {
  await store.dispatch(runAutoCorrect());
  store.dispatch(updateDisplay({ scope: 'live', overlayId: 'dodeca', showAxis: true }));
  const expectedContent = selectStreamContent(store.getState());

  store.dispatch(updateDisplay({ scope: 'live', isUndone: true }));
  expect(selectStreamContent(store.getState())).toMatchObject({
    guidance: expectedContent.guidance,
    overlayId: null,
    viewState: { showPatches: false, showArrows: false, showAxis: false },
  });
  store.dispatch(updateDisplay({ scope: 'live', isUndone: false }));
  expect(selectStreamContent(store.getState())).toEqual(expectedContent);
});

test('previewPrinciple shows one effect and leaves the draft unchanged', async () => {
  await store.dispatch(runAutoCorrect());
  const expectedDraft = store.getState().draft;
  store.dispatch(previewPrinciple('recede', 'effect'));

  expect(new Set(selectStreamContent(store.getState()).guidance.map(item => item.effect))).toEqual(
    new Set(['recede']),
  );
  expect(store.getState().draft).toBe(expectedDraft);
});

test('endPreview returns to the step and the view that the first preview replaced', async () => {
  await store.dispatch(runAutoCorrect());
  store.dispatch(showStep('live', getDraftGuidance()[2]));
  const expectedDisplay = store.getState().review.live;
  store.dispatch(previewPrinciple('recede', 'effect'));
  store.dispatch(previewPrinciple('lift', 'effect'));
  store.dispatch(endPreview());

  expect(store.getState().review.live).toEqual(expectedDisplay);
  expect(store.getState().live).toMatchObject({ activeSheet: 'panel', previewEffect: null });
});

test('showStep shows patches and arrows when both are switched off', async () => {
  await store.dispatch(runAutoCorrect());
  store.dispatch(setLiveLayers({ showPatches: false, showArrows: false }));
  store.dispatch(showStep('live', getDraftGuidance()[0]));
  expect(store.getState().review.live).toMatchObject({ showPatches: true, showArrows: true });
});

test('a saved draft can be saved again only while its overlay differs', async () => {
  await store.dispatch(runAutoCorrect());
  await store.dispatch(saveDraft());
  for (const [overlayId, expectedStatus] of [
    ['dodeca', 'unsaved'],
    [null, 'saved'],
    ['dodeca', 'unsaved'],
  ]) {
    store.dispatch(setLiveLayers({ overlayId }));
    expect(selectSaveStatus(store.getState())).toBe(expectedStatus);
  }
  await store.dispatch(saveDraft());

  expect(selectSaveStatus(store.getState())).toBe('saved');
  const plan = await store.dispatch(readPlan(store.getState().plans.lastCreatedPlanId));
  expect(plan.overlayId).toBe('dodeca');
});

test('startNewPlan drops the draft and releases the frozen picture', async () => {
  await paintItem('painted');
  store.dispatch(startNewPlan());
  expect(getDraftGuidance()).toEqual([]);
  expect(faceTracker.resumePreview).toHaveBeenCalled();
});

test('selectStreamContent prefers the open saved plan to the draft', async () => {
  await store.dispatch(runAutoCorrect());
  const guidance = [createManualItem('saved')];
  store.dispatch(
    setReviewedPlan({
      meshSnapshot: store.getState().draft.meshSnapshot,
      guidance,
      overlayId: null,
    }),
  );
  expect(selectStreamContent(store.getState()).guidance).toEqual(guidance);
  store.dispatch(setReviewedPlan(null));
  expect(selectStreamContent(store.getState()).guidance).toBe(getDraftGuidance());
});
