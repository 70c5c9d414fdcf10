import fc from 'fast-check';
import { normaliseNotes } from '../../../src/domain/plan/planFields';
import { DEFAULT_SETTINGS } from '../../../src/domain/settings/settings';
import { createRepository } from '../../../src/services/storage/createRepository';
import { createSavedPlan, createSavedPlans } from '../../support/planFixtures';
import { createMemoryDatabase, createSeededRepository } from '../../support/storageFakes';

test('a plan is read back whole after the file is reopened', async () => {
  const plan = createSavedPlan({ overlayId: 'dodeca', notes: 'One\nTwo' });
  const { database } = await createSeededRepository([plan]);
  const repository = createRepository(await createMemoryDatabase(database.connection.export()));
  expect(await repository.readPlan(plan.id)).toEqual(plan);
  expect(await repository.readPlan('missing')).toBeNull();
});

test.each([
  `'; DROP TABLE plans; --`,
  `"It's" ? :name`,
  '007',
  '1e3',
  'null',
  'درس الأول',
  '💄'.repeat(60),
])('the name and notes %s come back unchanged', async text => {
  const { repository } = await createSeededRepository(createSavedPlans(2));
  await repository.updateName('plan-1', text);
  await repository.updateNotes('plan-1', text);
  const plan = await repository.readPlan('plan-1');
  expect(plan).toMatchObject({ name: text, notes: text });
  expect(plan.updatedAt).not.toBe(plan.createdAt);
  expect((await repository.listPlans(0)).summaries.map(({ name }) => name)).toEqual([
    'Plan 2',
    text,
  ]);
});

test('any normalised notes come back unchanged', async () => {
  const { repository } = await createSeededRepository(createSavedPlans(1));
  await fc.assert(
    fc.asyncProperty(fc.string({ unit: 'binary' }).map(normaliseNotes), async notes => {
      await repository.updateNotes('plan-1', notes);
      expect((await repository.readPlan('plan-1')).notes).toBe(notes);
    }),
    { seed: 1 },
  );
});

test('a value that a read would reject is never written', async () => {
  const plan = createSavedPlan();
  const { repository } = await createSeededRepository([plan]);
  await expect(repository.updateName(plan.id, '')).rejects.toThrow('name must hold 1–60');
  await expect(repository.updateNotes(plan.id, 'a'.repeat(2001))).rejects.toThrow(
    'notes must hold',
  );
  await expect(
    repository.insertPlan({ ...plan, id: 'other', createdAt: 'today' }),
  ).rejects.toThrow();
  expect(await repository.readPlan(plan.id)).toEqual(plan);
  expect((await repository.listPlans(0)).totalCount).toBe(1);
});

test('listPlans orders equal timestamps by insertion, from an index and without meshes', async () => {
  const plans = ['b', 'c', 'a'].map(id => createSavedPlan({ id }));
  const { repository, database } = await createSeededRepository(plans);
  const executeSql = jest.spyOn(database, 'executeSql');
  expect((await repository.listPlans(0)).summaries.map(({ id }) => id)).toEqual(['a', 'c', 'b']);

  const [[sql, parameters]] = executeSql.mock.calls;
  expect(JSON.stringify(await database.executeSql(sql, parameters)).length).toBeLessThan(5000);
  const queryPlan = JSON.stringify(
    await database.executeSql(`EXPLAIN QUERY PLAN ${sql}`, parameters),
  );
  expect(queryPlan).toContain('USING INDEX plansByCreatedAt');
  expect(queryPlan).not.toContain('TEMP B-TREE');
});

test.each([
  ['name', ''],
  ['createdAt', 'yesterday'],
  ['createdAt', '2027-02-31T09:30:00.000Z'],
  ['outlinePath', 'M1 2L'],
])('a row whose %s is %j is listed as unreadable and can be deleted', async (column, value) => {
  const { repository, database } = await createSeededRepository(createSavedPlans(3));
  await database.executeSql(`UPDATE plans SET ${column} = ? WHERE id = 'plan-2'`, [value]);
  const { summaries } = await repository.listPlans(0);
  expect(summaries).toHaveLength(3);
  expect(summaries.filter(({ isReadable }) => !isReadable)).toEqual([
    { id: 'plan-2', isReadable: false },
  ]);
  await repository.deletePlan('plan-2');
  expect((await repository.listPlans(0)).totalCount).toBe(2);
});

test.each([
  ['truncated JSON', 'guidance = substr(guidance, 1, 100)'],
  ['an unknown colour', `guidance = json_set(guidance, '$[0].colour', 'green')`],
  ['a vertex ID out of range', `guidance = json_set(guidance, '$[0].vertexIds[0]', 1220)`],
  [
    'NaN vertices',
    `meshSnapshot = json_set(meshSnapshot, '$.verticesBase64', '${'/'.repeat(19520)}')`,
  ],
  [
    'a mesh of zero size',
    `meshSnapshot = json_set(meshSnapshot, '$.verticesBase64', '${'A'.repeat(19520)}')`,
  ],
])('readPlan returns null for a row with %s', async (_description, assignment) => {
  const { repository, database } = await createSeededRepository(createSavedPlans(2));
  await database.executeSql(`UPDATE plans SET ${assignment} WHERE id = 'plan-1'`);
  expect(await repository.readPlan('plan-1')).toBeNull();
  expect(await repository.readPlan('plan-2')).not.toBeNull();
});

test('at the page limit an insert fails whole, and succeeds after a deletion', async () => {
  const [firstPlan, secondPlan, thirdPlan] = createSavedPlans(3);
  const { repository, database } = await createSeededRepository([firstPlan, secondPlan]);
  await database.executeSql('PRAGMA max_page_count = 1');
  await expect(repository.insertPlan(thirdPlan)).rejects.toThrow('database or disk is full');
  expect((await repository.listPlans(0)).totalCount).toBe(2);
  expect(await repository.readPlan(firstPlan.id)).toEqual(firstPlan);

  await repository.deletePlan(secondPlan.id);
  await repository.insertPlan(thirdPlan);
  expect(await repository.readPlan(thirdPlan.id)).toEqual(thirdPlan);
});

test('deleted plans leave no ID, name or notes in the file, however they were edited', async () => {
  const planCount = 30;
  const indexArbitrary = fc.nat(planCount - 1);
  const formatMarker = index => `<marker-${index}>`;
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.tuple(indexArbitrary, fc.nat(90)), { minLength: 40, maxLength: 40 }),
      fc.uniqueArray(indexArbitrary, { minLength: 15 }),
      async (edits, deletedIndices) => {
        const { repository, database } = await createSeededRepository(
          createSavedPlans(planCount).map((plan, index) => ({
            ...plan,
            id: formatMarker(index),
            name: formatMarker(index),
            guidance: plan.guidance.slice(index % 12),
          })),
        );
        for (const [index, repeatCount] of edits) {
          await repository.updateNotes(
            formatMarker(index),
            formatMarker(index).repeat(repeatCount),
          );
        }
        for (const index of deletedIndices) {
          await repository.deletePlan(formatMarker(index));
        }
        const file = Buffer.from(database.connection.export());
        for (let index = 0; index < planCount; index++) {
          expect(file.includes(formatMarker(index))).toBe(!deletedIndices.includes(index));
        }
      },
    ),
    { seed: 1, numRuns: 5, endOnFailure: true },
  );
});

test('deleteAllRows leaves no mesh, outline, name or setting in the file', async () => {
  const plans = createSavedPlans(20);
  const { repository, database } = await createSeededRepository(plans);
  await repository.writeSettings({ skinTone: 'veryDeep' });
  const [{ outlinePath }] = (await repository.listPlans(0)).summaries;
  await repository.deleteAllRows();

  expect(await repository.listPlans(0)).toEqual({ summaries: [], totalCount: 0 });
  expect(await repository.readSettings()).toEqual(DEFAULT_SETTINGS);
  const file = Buffer.from(database.connection.export());
  const fragments = (plans[0].meshSnapshot.verticesBase64 + outlinePath).match(/.{32}/g);
  expect([...fragments, 'Plan ', 'veryDeep'].filter(fragment => file.includes(fragment))).toEqual(
    [],
  );
});

test('an invalid setting falls back alone, and an unknown one is kept', async () => {
  const { repository, database } = await createSeededRepository([]);
  await repository.writeSettings({ mirror: false, idSize: 99, futureSetting: 1 });
  await database.executeSql(`INSERT INTO settings VALUES ('skinTone', '{')`);
  await repository.writeSettings({ defaultOpacity: 0.1 });
  expect(await repository.readSettings()).toEqual({
    ...DEFAULT_SETTINGS,
    mirror: false,
    defaultOpacity: 0.1,
  });
  expect(
    await database.executeSql(`SELECT 1 FROM settings WHERE name = 'futureSetting'`),
  ).toHaveLength(1);
});
