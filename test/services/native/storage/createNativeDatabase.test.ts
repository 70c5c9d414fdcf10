import { runStatement } from '../../../../dev/storage/sqlJsStatements';
import { createRepository } from '../../../../src/services/storage/createRepository';
import { createSavedPlan } from '../../../support/planFixtures';
import { createMemoryDatabase } from '../../../support/storageFakes';

const mockNativeModule = {};
jest.mock('react-native', () => ({ NativeModules: { SQLite: mockNativeModule } }));

/** How SQLite.m and SQLitePlugin.java bind a parameter and shape a reply. */
const PLATFORMS = {
  ios: {
    bindParameter: value => (value === '' ? null : value),
    formatRows: rows => ({ rows, rowsAffected: 0 }),
    formatError: ({ message }) => ({ code: 0, message }),
  },
  android: {
    bindParameter: (value, sql) => (/^(INSERT|UPDATE|DELETE)\s/.test(sql) ? value : (value ?? '')),
    formatRows: rows => (rows.length > 0 ? { rows } : {}),
    formatError: ({ message }) => ({ message }),
  },
};

/**
 * Returns the adapter over the library's own JavaScript. Only the native module is replaced; like
 * the real ones, it carries on after a failed statement.
 */
async function createAdapter(platform) {
  const { bindParameter, formatRows, formatError } = PLATFORMS[platform];
  const { connection } = await createMemoryDatabase();
  const executeRequest = ({ qid, sql, params }) => {
    try {
      const parameters = params.map(value => bindParameter(value, sql));
      return {
        qid,
        type: 'success',
        result: formatRows(runStatement(connection, { sql, parameters })),
      };
    } catch (error) {
      return { qid, type: 'error', result: formatError(error) };
    }
  };
  mockNativeModule.open = jest.fn((_options, onSuccess) =>
    setImmediate(onSuccess, 'Database opened'),
  );
  mockNativeModule.backgroundExecuteSqlBatch = ({ executes }, onSuccess) =>
    setImmediate(onSuccess, executes.map(executeRequest));
  // The library keeps its open databases in module state.
  jest.resetModules();
  return require('../../../../src/services/native/storage/createNativeDatabase').createNativeDatabase();
}

test('a failed open rejects, and the next call opens the file outside iCloud', async () => {
  const database = await createAdapter('ios');
  mockNativeModule.open.mockImplementationOnce((_options, _onSuccess, onError) =>
    setImmediate(onError, 'Unable to open database'),
  );
  await expect(database.executeSql('SELECT 1')).rejects.toThrow('Could not open database');
  expect(await database.executeSql('SELECT 1 AS value')).toEqual([{ value: 1 }]);
  expect(mockNativeModule.open.mock.lastCall[0]).toMatchObject({
    name: 'chiaro.db',
    dblocation: 'nosync',
  });
});

test('the write-ahead log that iOS enables is turned off', async () => {
  const database = await createAdapter('ios');
  expect(await database.executeSql('PRAGMA journal_mode = WAL')).toEqual([{ journal_mode: 'wal' }]);
  await createRepository(database).readSettings();
  expect(await database.executeSql('PRAGMA journal_mode')).toEqual([{ journal_mode: 'delete' }]);
});

describe.each(Object.keys(PLATFORMS))('on %s', platform => {
  test('the repository stores, edits and deletes a plan', async () => {
    const repository = createRepository(await createAdapter(platform));
    const plan = createSavedPlan({ name: 'Урок 💄' });
    await repository.insertPlan(plan);
    expect(await repository.readPlan(plan.id)).toEqual(plan);

    const [, , editedPlan] = await Promise.all([
      repository.updateNotes(plan.id, 'Blend'),
      repository.updateNotes(plan.id, ''),
      repository.readPlan(plan.id),
    ]);
    expect(editedPlan.notes).toBe('');
    await repository.deleteAllRows();
    expect(await repository.listPlans(0)).toEqual({ summaries: [], totalCount: 0 });
  });

  test.each([
    ['INSERT INTO items VALUES (NULL)', 'NOT NULL constraint failed'],
    ['INSERT INTO items VALUES (zeroblob(100000))', 'database or disk is full'],
  ])(
    'a batch that holds %s changes nothing and rejects with the cause',
    async (sql, expectedMessage) => {
      const database = await createAdapter(platform);
      await database.executeSql('CREATE TABLE items (value NOT NULL)');
      await database.executeSql('PRAGMA max_page_count = 1');
      const validInsert = { sql: 'INSERT INTO items VALUES (?)', parameters: ['a'] };
      await expect(database.executeBatch([validInsert, { sql }, validInsert])).rejects.toThrow(
        expectedMessage,
      );
      await expect(database.executeSql(sql)).rejects.toThrow(expectedMessage);
      expect(await database.executeSql('SELECT * FROM items')).toEqual([]);

      await database.executeBatch([validInsert, validInsert]);
      expect(await database.executeSql('SELECT * FROM items')).toHaveLength(2);
    },
  );
});
