import { runAutoCorrect, saveDraft } from '../../src/store/liveThunks';
import { deletePlan, exportPlan, loadPlanPage, renamePlan } from '../../src/store/planThunks';
import { selectDraftGuidance } from '../../src/store/reviewSelectors';
import { createSavedPlans } from '../support/planFixtures';
import { createSeededStore } from '../support/seededStore';

test('a full disk keeps the draft, and a retry by double tap saves it once', async () => {
  const { dispatch, getState, getToastMessage, database, repository } = await createSeededStore();
  await dispatch(runAutoCorrect());
  const guidance = selectDraftGuidance(getState());
  database.setDiskFull(true);
  await dispatch(saveDraft());
  expect(getToastMessage()).toBe('Could not save – free some space');

  database.setDiskFull(false);
  await Promise.all([dispatch(saveDraft()), dispatch(saveDraft())]);
  expect(getToastMessage()).toBe('Saved to Plans');
  const { summaries } = await repository.listPlans(0);
  expect(summaries).toHaveLength(1);
  expect(await repository.readPlan(summaries[0].id)).toMatchObject({
    name: expect.stringMatching(/^Plan \d+ \w{3}, \d\d:\d\d$/),
    meshSnapshot: { verticesBase64: getState().draft.meshSnapshot.verticesBase64 },
    guidance,
    status: 'saved',
  });
});

test('the draft can be saved again once its own plan is deleted', async () => {
  const { dispatch, getState } = await createSeededStore(createSavedPlans(1));
  await dispatch(runAutoCorrect());
  await dispatch(saveDraft());
  await dispatch(deletePlan('plan-1'));
  expect(getState().draft.saveStatus).toBe('saved');
  await dispatch(deletePlan(getState().plans.lastCreatedPlanId));
  expect(getState().draft.saveStatus).toBe('unsaved');
});

test('paging lists each plan once, despite repeated requests and a deletion between them', async () => {
  const plans = createSavedPlans(60);
  const { dispatch, getState } = await createSeededStore(plans);
  await Promise.all([dispatch(loadPlanPage()), dispatch(loadPlanPage())]);
  expect(getState().plans.library.summaries).toHaveLength(24);
  await Promise.all([dispatch(deletePlan('plan-60')), dispatch(loadPlanPage())]);
  for (let requestIndex = 0; requestIndex < 3; requestIndex++) {
    await dispatch(loadPlanPage());
  }
  const { summaries, totalCount } = getState().plans.library;
  expect(totalCount).toBe(59);
  expect(summaries.map(({ id }) => id).reverse()).toEqual(plans.slice(0, -1).map(({ id }) => id));
});

test('a failed read is reported and can be retried', async () => {
  const { dispatch, getState, database } = await createSeededStore(createSavedPlans(1));
  jest.spyOn(database, 'executeSql').mockRejectedValueOnce(new Error('disk I/O error'));
  await dispatch(loadPlanPage());
  expect(getState().plans.library.status).toBe('unavailable');
  await dispatch(loadPlanPage());
  expect(getState().plans.library).toMatchObject({ status: 'ready', totalCount: 1 });
});

test('a failed rename or deletion leaves the library as it was', async () => {
  const { dispatch, getState, getToastMessage, database } = await createSeededStore(
    createSavedPlans(1),
  );
  await dispatch(loadPlanPage());
  const { library } = getState().plans;
  await database.executeSql('PRAGMA query_only = ON');
  expect(await dispatch(renamePlan('plan-1', 'Evening'))).toBe('Could not save – free some space');
  expect(await dispatch(deletePlan('plan-1'))).toBe(false);
  expect(getToastMessage()).toBe('Could not delete the plan – free some space and try again');
  expect(getState().plans.library).toBe(library);
});

test('deletePlan clears cached exports, and says so when it cannot', async () => {
  const { dispatch, getToastMessage, fileSharer } = await createSeededStore(createSavedPlans(2));
  await dispatch(deletePlan('plan-1'));
  expect(fileSharer.clearCachedFiles).toHaveBeenCalledTimes(1);
  expect(getToastMessage()).toBe('Plan deleted');

  fileSharer.clearCachedFiles.mockRejectedValueOnce(new Error('Failed to delete'));
  expect(await dispatch(deletePlan('plan-2'))).toBe(true);
  expect(getToastMessage()).toBe('Plan deleted, but an exported copy may remain');
});

test('exportPlan works again while an earlier share sheet has not answered', async () => {
  const { dispatch, getToastMessage, fileSharer } = await createSeededStore(createSavedPlans(1));
  fileSharer.shareTextFile.mockReturnValueOnce(new Promise(() => {}));
  dispatch(exportPlan('plan-1'));
  await dispatch(exportPlan('plan-1'));
  expect(fileSharer.shareTextFile).toHaveBeenNthCalledWith(
    2,
    'Chiaro-Plan-1.txt',
    expect.stringMatching(/^Name: Plan 1\n/),
  );
  expect(getToastMessage()).toBeUndefined();
});

test('exportPlan reports an unreadable plan and a failed write', async () => {
  const { dispatch, getToastMessage, fileSharer } = await createSeededStore(createSavedPlans(1));
  await dispatch(exportPlan('missing'));
  expect(getToastMessage()).toBe('Could not export – this plan cannot be read');
  fileSharer.shareTextFile.mockRejectedValueOnce(new Error('ENOSPC'));
  await dispatch(exportPlan('plan-1'));
  expect(getToastMessage()).toBe('Could not export – free some space and try again');
});
