import initSqlJs from 'sql.js';
import { runStatement, runTransaction, simulateFullDisk } from '../../dev/storage/sqlJsStatements';
import type { Plan } from '../../src/domain/plan/planSchema';
import { createRepository } from '../../src/services/storage/createRepository';
import type { SqlParameter, SqlStatement } from '../../src/services/storage/storageServices';

/** A `Database` on real SQLite in memory, optionally opened from the `bytes` of a file. */
export async function createMemoryDatabase(bytes?: Uint8Array) {
  const sqlJs = await initSqlJs();
  const connection = new sqlJs.Database(bytes && Uint8Array.from(bytes));
  let isDiskFull = false;
  return {
    connection,
    async executeSql(sql: string, parameters?: SqlParameter[]) {
      if (isDiskFull) {
        simulateFullDisk(connection, sql);
      }
      return runStatement(connection, { sql, parameters });
    },
    executeBatch: async (statements: SqlStatement[]) => runTransaction(connection, statements),
    /** While true, every insert or update of a plan fails with SQLITE_FULL. */
    setDiskFull(value: boolean) {
      isDiskFull = value;
    },
  };
}

/** Returns a repository that holds `plans`, and its database. */
export async function createSeededRepository(plans: Plan[]) {
  const database = await createMemoryDatabase();
  const repository = createRepository(database);
  for (const plan of plans) {
    await repository.insertPlan(plan);
  }
  return { repository, database };
}
