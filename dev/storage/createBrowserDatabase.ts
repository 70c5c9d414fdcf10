import initSqlJs, { type Database as Connection } from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import type { Database, SqlStatement } from '../../src/services/storage/storageServices';
import { devOptions } from '../devOptions';
import { readJournal, writeJournal } from './journalStore';
import { readSnapshot, writeSnapshot } from './snapshotStore';
import { runStatement, runTransaction, simulateFullDisk } from './sqlJsStatements';

/** In transactions. At 30 kB a plan, the journal stays far below localStorage's 5 MB quota. */
const CHECKPOINT_INTERVAL = 50;

/** The in-memory database after `revision` transactions. */
interface OpenDatabase {
  connection: Connection;
  revision: number;
}

function hasStatement(statements: SqlStatement[], keyword: string): boolean {
  return statements.some(({ sql }) => sql.startsWith(keyword));
}

/** Never rejects: the journal holds every transaction until a checkpoint succeeds. */
async function writeCheckpoint({ connection, revision }: OpenDatabase): Promise<void> {
  try {
    await writeSnapshot({ revision, bytes: connection.export() });
    writeJournal(readJournal(revision));
  } catch (error) {
    console.error('writeCheckpoint failed', error);
  }
}

async function restoreDatabase(): Promise<OpenDatabase> {
  const [sqlJs, snapshot] = await Promise.all([
    initSqlJs({ locateFile: () => wasmUrl }),
    readSnapshot(),
  ]);
  const connection = new sqlJs.Database(snapshot?.bytes);
  // The journal is replayed before the app configures the connection.
  connection.run('PRAGMA secure_delete = ON');
  const { revision, transactions } = readJournal(snapshot?.revision);
  transactions.forEach(statements => runTransaction(connection, statements));
  // A reload interrupted the checkpoint of a deletion, so the deleted rows are still stored.
  if (hasStatement(transactions.flat(), 'DELETE')) {
    await writeCheckpoint({ connection, revision });
  }
  return { connection, revision };
}

async function commitStatements(database: OpenDatabase, statements: SqlStatement[]): Promise<void> {
  if (devOptions.getValue().storage === 'full') {
    statements.forEach(({ sql }) => simulateFullDisk(database.connection, sql));
  }
  const transactions = [...readJournal().transactions, statements];
  runTransaction(database.connection, statements, () =>
    writeJournal({ revision: database.revision + 1, transactions }),
  );
  database.revision++;
  // Deleted rows must also leave the journal and the previous snapshot.
  if (hasStatement(statements, 'DELETE') || transactions.length % CHECKPOINT_INTERVAL === 0) {
    const checkpoint = writeCheckpoint(database);
    // The next keystroke of a note must reach the journal without waiting for IndexedDB.
    if (!hasStatement(statements, 'UPDATE')) {
      await checkpoint;
    }
  }
}

/**
 * sql.js, kept across reloads. A transaction is appended to a journal in localStorage, which is
 * synchronous and so cannot be cut short by a reload; checkpoints move the file to IndexedDB.
 */
export function createBrowserDatabase(): Database {
  let openDatabase: OpenDatabase | undefined;
  let queue: Promise<unknown> = Promise.resolve();

  function enqueueTask<Result>(
    runTask: (database: OpenDatabase) => Promise<Result>,
  ): Promise<Result> {
    const result = queue.then(async () => {
      // The journal is ahead when another tab has written.
      if (!openDatabase || readJournal().revision > openDatabase.revision) {
        const restoredDatabase = await restoreDatabase();
        openDatabase?.connection.close();
        openDatabase = restoredDatabase;
      }
      return runTask(openDatabase);
    });
    queue = Promise.allSettled([result]);
    return result;
  }

  return {
    executeSql: (sql, parameters) =>
      enqueueTask(async database => {
        if (/^(SELECT|PRAGMA)\b/.test(sql)) {
          return runStatement(database.connection, { sql, parameters });
        }
        await commitStatements(database, [{ sql, parameters }]);
        return [];
      }),
    executeBatch: statements => enqueueTask(database => commitStatements(database, statements)),
  };
}
