import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { createRepository } from '../../../src/services/storage/createRepository';
import { MIGRATIONS } from '../../../src/services/storage/migrations';
import { prepareDatabase } from '../../../src/services/storage/prepareDatabase';
import expectedContent from '../../fixtures/version1.json';
import { createSavedPlan } from '../../support/planFixtures';
import { createMemoryDatabase } from '../../support/storageFakes';

/** Written by release 1.0.0. Never regenerate it: it stands for the files on users' devices. */
const VERSION_1_FILE = readFileSync(join(__dirname, '../../fixtures/version1.db'));

const USER_VERSION_OFFSET = 60;
const ADD_COLUMN = 'ALTER TABLE plans ADD COLUMN tags TEXT';

const readVersion = async database =>
  (await database.executeSql('PRAGMA user_version'))[0].user_version;

test('a version 1 database opens whole and accepts writes', async () => {
  const repository = createRepository(await createMemoryDatabase(VERSION_1_FILE));
  expect(await repository.readSettings()).toMatchObject(expectedContent.settings);
  expect((await repository.listPlans(0)).summaries).toMatchObject(
    expectedContent.plans.map(({ id, name, createdAt }) => ({
      id,
      name,
      createdAt,
      isReadable: true,
    })),
  );
  for (const expectedPlan of expectedContent.plans) {
    expect(await repository.readPlan(expectedPlan.id)).toMatchObject(expectedPlan);
  }
  await repository.insertPlan(createSavedPlan());
  expect((await repository.listPlans(0)).totalCount).toBe(expectedContent.plans.length + 1);
});

test('a migrated version 1 database has the schema of a new one', async () => {
  const readSchema = async bytes => {
    const database = await createMemoryDatabase(bytes);
    await prepareDatabase(database);
    const rows = await database.executeSql('SELECT sql FROM sqlite_master ORDER BY name');
    return rows.map(({ sql }) => sql?.replace(/\s+/g, ' '));
  };
  expect(await readSchema(VERSION_1_FILE)).toEqual(await readSchema(undefined));
});

test('prepareDatabase applies each pending migration once', async () => {
  const database = await createMemoryDatabase(VERSION_1_FILE);
  const migrations = [...MIGRATIONS, [ADD_COLUMN], [`UPDATE plans SET tags = 'old'`]];
  await prepareDatabase(database, migrations);
  await prepareDatabase(database, migrations);
  expect(await readVersion(database)).toBe(migrations.length);
  expect(await database.executeSql('SELECT DISTINCT tags FROM plans')).toEqual([{ tags: 'old' }]);
});

test('a failed migration leaves the file as it was', async () => {
  const database = await createMemoryDatabase(VERSION_1_FILE);
  const migrations = [...MIGRATIONS, [ADD_COLUMN, 'DELETE FROM plans'], ['NOT SQL']];
  await expect(prepareDatabase(database, migrations)).rejects.toMatchObject({
    fault: 'unavailable',
  });
  expect(VERSION_1_FILE.equals(database.connection.export())).toBe(true);
});

test.each([
  ['newerVersion', file => file.writeUInt32BE(MIGRATIONS.length + 1, USER_VERSION_OFFSET)],
  ['unavailable', file => file.fill(0xff, 0, 100)],
])('every call reports %s and only reads the version', async (fault, editHeader) => {
  const file = Buffer.from(VERSION_1_FILE);
  editHeader(file);
  const database = await createMemoryDatabase(file);
  const prepareStatement = jest.spyOn(database.connection, 'prepare');
  const repository = createRepository(database);
  await expect(repository.listPlans(0)).rejects.toMatchObject({ fault });
  await expect(repository.insertPlan(createSavedPlan())).rejects.toMatchObject({ fault });
  await expect(repository.writeSettings({ mirror: true })).rejects.toMatchObject({ fault });
  await expect(repository.deleteAllRows()).rejects.toMatchObject({ fault });
  expect(new Set(prepareStatement.mock.calls.map(([sql]) => sql))).toEqual(
    new Set(['PRAGMA user_version']),
  );
});

test('the repository opens the database again after a failure', async () => {
  const database = await createMemoryDatabase(VERSION_1_FILE);
  jest.spyOn(database, 'executeSql').mockRejectedValueOnce(new Error('database is locked'));
  const repository = createRepository(database);
  await expect(repository.listPlans(0)).rejects.toThrow('database is locked');
  expect((await repository.listPlans(0)).totalCount).toBe(expectedContent.plans.length);
});
