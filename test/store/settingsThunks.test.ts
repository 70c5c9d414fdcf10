import { DEFAULT_SETTINGS } from '../../src/domain/settings/settings';
import { runAutoCorrect, saveDraft } from '../../src/store/liveThunks';
import { deleteAllData, loadSettings, updateSettings } from '../../src/store/settingsThunks';
import { selectAreSettingsLoaded, selectSettings } from '../../src/store/slices/settingsSlice';
import { createSavedPlans } from '../support/planFixtures';
import { createSeededStore } from '../support/seededStore';

test('a fresh install has the default settings', async () => {
  const { dispatch, getState } = await createSeededStore();
  await dispatch(loadSettings());
  expect(selectSettings(getState())).toMatchObject({ idSize: 6, mirror: true, onboarded: false });
});

test('each slider step applies at once, and the last one is stored', async () => {
  const { dispatch, getState, repository } = await createSeededStore();
  const writes = [7, 8, 9, 8].map(idSize => dispatch(updateSettings({ idSize })));
  expect(selectSettings(getState()).idSize).toBe(8);
  await Promise.all(writes);
  expect(await repository.readSettings()).toEqual({ ...DEFAULT_SETTINGS, idSize: 8 });
  expect(getState().settings.unsavedValues).toEqual({});
});

test('a change that failed to save stays applied and is stored with the next one', async () => {
  const { dispatch, getState, getToastMessage, database, repository } = await createSeededStore();
  await dispatch(loadSettings());
  await database.executeSql('PRAGMA query_only = ON');
  await dispatch(updateSettings({ mirror: false }));
  expect(getToastMessage()).toBe('Could not save – free some space');
  expect(selectSettings(getState()).mirror).toBe(false);

  await database.executeSql('PRAGMA query_only = OFF');
  await dispatch(updateSettings({ idSize: 4 }));
  expect(await repository.readSettings()).toMatchObject({ mirror: false, idSize: 4 });
});

test('with a newer database AutoCorrect works and Save names the cause', async () => {
  const { dispatch, getState, getToastMessage, database } = await createSeededStore();
  await database.executeSql('PRAGMA user_version = 99');
  await dispatch(loadSettings());
  expect(selectAreSettingsLoaded(getState())).toBe(true);
  await dispatch(runAutoCorrect());
  await dispatch(saveDraft());
  expect(getToastMessage()).toBe(
    'Your saved plans and settings need a newer Chiaro – update the app',
  );
  expect(getState().draft).toMatchObject({ autoCorrectCount: 1, saveStatus: 'unsaved' });
});

test('deleteAllData clears rows, pending writes, cached exports, the draft and the picture', async () => {
  const { dispatch, getState, repository, fileSharer, faceTracker } = await createSeededStore(
    createSavedPlans(2),
  );
  await dispatch(runAutoCorrect());
  await Promise.all([
    dispatch(saveDraft()),
    dispatch(updateSettings({ onboarded: true })),
    dispatch(deleteAllData()),
  ]);
  expect((await repository.listPlans(0)).totalCount).toBe(0);
  expect(await repository.readSettings()).toEqual(DEFAULT_SETTINGS);
  expect(selectSettings(getState())).toEqual(DEFAULT_SETTINGS);
  expect(getState().draft.meshSnapshot).toBeNull();
  expect(fileSharer.clearCachedFiles).toHaveBeenCalled();
  expect(faceTracker.resumePreview).toHaveBeenCalled();
});

test('a failed deleteAllData says so and keeps the settings', async () => {
  const { dispatch, getState, getToastMessage, database } = await createSeededStore();
  await dispatch(updateSettings({ onboarded: true }));
  await database.executeSql('PRAGMA query_only = ON');
  await dispatch(deleteAllData());
  expect(getToastMessage()).toBe('Could not delete your data – free some space and try again');
  expect(selectSettings(getState()).onboarded).toBe(true);
});
