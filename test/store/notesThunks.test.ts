import { retryUnsavedNotes, saveNotes } from '../../src/store/notesThunks';
import { deletePlan, exportPlan, readPlan } from '../../src/store/planThunks';
import { selectNotesError } from '../../src/store/slices/plansSlice';
import { createSavedPlans } from '../support/planFixtures';
import { createSeededStore } from '../support/seededStore';

const PLAN_ID = 'plan-1';

async function createNotesStore() {
  const store = await createSeededStore(createSavedPlans(2));
  return {
    ...store,
    readStoredNotes: async () => (await store.repository.readPlan(PLAN_ID)).notes,
    getNotesError: () => selectNotesError(store.getState(), PLAN_ID),
  };
}

test('keystrokes during a write are stored by one more write', async () => {
  const { dispatch, getState, database, readStoredNotes } = await createNotesStore();
  const executeSql = jest.spyOn(database, 'executeSql');
  await Promise.all(
    ['B', 'Bl', 'Ble', 'Blend\r\nup'].map(text => dispatch(saveNotes(PLAN_ID, text))),
  );
  expect(executeSql.mock.calls.filter(([sql]) => sql.startsWith('UPDATE'))).toHaveLength(2);
  expect(await readStoredNotes()).toBe('Blend\nup');
  expect(getState().plans.unsavedNotes).toEqual({});
});

test('an export during a write holds the newest notes', async () => {
  const { dispatch, fileSharer } = await createNotesStore();
  dispatch(saveNotes(PLAN_ID, 'B'));
  dispatch(saveNotes(PLAN_ID, 'Blend\r\nup'));
  await dispatch(exportPlan(PLAN_ID));
  expect(fileSharer.shareTextFile.mock.lastCall[1]).toMatch(/\nNotes:\nBlend\nup\n$/);
});

test.each([
  ['a retry', () => retryUnsavedNotes()],
  ['the deletion of another plan', () => deletePlan('plan-2')],
])(
  'notes that failed to save reopen with the plan and are stored by %s',
  async (_description, createThunk) => {
    const { dispatch, database, readStoredNotes, getNotesError } = await createNotesStore();
    database.setDiskFull(true);
    await dispatch(saveNotes(PLAN_ID, 'Blend'));
    expect(getNotesError()).toBe('Could not save – free some space');
    expect((await dispatch(readPlan(PLAN_ID))).notes).toBe('Blend');

    database.setDiskFull(false);
    await dispatch(createThunk());
    expect(await readStoredNotes()).toBe('Blend');
    expect(getNotesError()).toBeNull();
  },
);

test('notes over the limit are kept uncut and do not replace the stored notes', async () => {
  const { dispatch, readStoredNotes, getNotesError } = await createNotesStore();
  const notes = '💄'.repeat(2000);
  await dispatch(saveNotes(PLAN_ID, notes));
  await dispatch(saveNotes(PLAN_ID, `ab${notes}`));
  expect(getNotesError()).toBe('Too long to save – remove 2 characters');
  expect((await dispatch(readPlan(PLAN_ID))).notes).toBe(`ab${notes}`);
  expect(await readStoredNotes()).toBe(notes);
});

test('deleting a plan discards its unsaved notes', async () => {
  const { dispatch, getState, database } = await createNotesStore();
  database.setDiskFull(true);
  await Promise.all([dispatch(saveNotes(PLAN_ID, 'Blend')), dispatch(deletePlan(PLAN_ID))]);
  expect(getState().plans.unsavedNotes).toEqual({});
});
