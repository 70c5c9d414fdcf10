import { MIGRATIONS } from './migrations';
import type { Database } from './storageServices';

export type DatabaseFault = 'unavailable' | 'newerVersion';

/** The database could not be prepared for use. Its content has been left as it was. */
export class DatabaseOpenError extends Error {
  readonly fault: DatabaseFault;

  constructor(fault: DatabaseFault, message: string) {
    super(message);
    this.fault = fault;
  }
}

/** Configures the connection and applies every pending migration in one transaction. */
export async function prepareDatabase(database: Database, migrations = MIGRATIONS): Promise<void> {
  try {
    const [versionRow] = await database.executeSql('PRAGMA user_version');
    const version = Number(versionRow.user_version);
    if (version > migrations.length) {
      throw new DatabaseOpenError(
        'newerVersion',
        `user_version must be at most ${migrations.length}, received ${version}`,
      );
    }
    await database.executeSql('PRAGMA secure_delete = ON');
    // A write-ahead log, which the iOS driver enables, would keep copies of deleted pages.
    await database.executeSql('PRAGMA journal_mode = DELETE');
    if (version < migrations.length) {
      const statements = [
        ...migrations.slice(version).flat(),
        `PRAGMA user_version = ${migrations.length}`,
      ];
      await database.executeBatch(statements.map(sql => ({ sql })));
    }
  } catch (error) {
    throw error instanceof DatabaseOpenError
      ? error
      : new DatabaseOpenError('unavailable', `Opening the database failed: ${String(error)}`);
  }
}
