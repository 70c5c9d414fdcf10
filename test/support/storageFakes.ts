import initSqlJs from 'sql.js';
import { runStatement, runTransaction, simulateFullDisk } from '../../dev/storage/sqlJsStatements';

/** A `Database` on real SQLite in memory, optionally opened from the `bytes` of a file. */
export async function createMemoryDatabase(bytes?: Uint8Array) {
  const sqlJs = await initSqlJs();
  const connection = new sqlJs.Database(bytes && Uint8Array.from(bytes));
  let isDiskFull = false;
  return {
    connection,
    async executeSql(sql, parameters?) {
      if (isDiskFull) {
        simulateFullDisk(connection, sql);
      }
      return runStatement(connection, { sql, parameters });
    },
    executeBatch: async statements => runTransaction(connection, statements),
    /** While true, every insert or update of a plan fails with SQLITE_FULL. */
    setDiskFull(value: boolean) {
      isDiskFull = value;
    },
  };
}

export async function createFakeStorageServices() {
  return {
    database: await createMemoryDatabase(),
    fileSharer: {
      shareTextFile: jest.fn(async (_fileName, _text) => {}),
      clearCachedFiles: jest.fn(async () => {}),
    },
  };
}
