import SQLite, {
  type ResultSet,
  type SQLError,
  type SQLiteDatabase,
  type Transaction,
} from 'react-native-sqlite-storage';
import { memoiseUntilRejected } from '../../storage/memoiseUntilRejected';
import type { Database, SqlRow, SqlStatement } from '../../storage/storageServices';

/** The library reports plain objects, as the only argument of a callback despite its typings. */
function convertError(sqlError: unknown): Error {
  return new Error((sqlError as SQLError).message);
}

function openConnection(): Promise<SQLiteDatabase> {
  return new Promise((resolve, reject) => {
    // On iOS the default location is excluded from iCloud backups.
    SQLite.openDatabase({ name: 'chiaro.db', location: 'default' }, resolve, error =>
      reject(convertError(error)),
    );
  });
}

function runStatement(
  connection: SQLiteDatabase,
  { sql, parameters = [] }: SqlStatement,
): Promise<SqlRow[]> {
  return new Promise((resolve, reject) => {
    connection.executeSql(
      sql,
      parameters,
      (resultSet: unknown) => resolve((resultSet as ResultSet).rows.raw()),
      error => reject(convertError(error)),
    );
  });
}

/**
 * The native side runs every queued statement even after one fails, and a full disk can end the
 * transaction, so the rest would commit on their own. Each statement is therefore queued by the
 * success of the one before; the first is a no-op, because it is sent together with BEGIN.
 */
function runTransaction(connection: SQLiteDatabase, statements: SqlStatement[]): Promise<void> {
  return new Promise((resolve, reject) => {
    // A statement's error comes first, so a failed ROLLBACK does not hide the cause.
    const rejectWithError = (error: unknown): void => reject(convertError(error));
    const queueStatements = (transaction: Transaction, [first, ...rest]: SqlStatement[]): void => {
      if (first) {
        transaction.executeSql(
          first.sql,
          first.parameters,
          () => queueStatements(transaction, rest),
          rejectWithError,
        );
      }
    };
    connection.transaction(
      transaction => queueStatements(transaction, [{ sql: 'SELECT 1' }, ...statements]),
      rejectWithError,
      () => resolve(),
    );
  });
}

export function createNativeDatabase(): Database {
  const getConnection = memoiseUntilRejected(openConnection);
  return {
    executeSql: async (sql, parameters) => runStatement(await getConnection(), { sql, parameters }),
    executeBatch: async statements => runTransaction(await getConnection(), statements),
  };
}
