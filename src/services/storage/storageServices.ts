/** Android binds every parameter of a query as text, and neither platform binds a BLOB. */
export type SqlParameter = string | null;

export type SqlRow = Record<string, unknown>;

export interface SqlStatement {
  sql: string;
  parameters?: SqlParameter[];
}

/** One SQLite connection, opened on first use. Calls run in the order in which they are made. */
export interface Database {
  /** Runs one statement and resolves with its rows once any change is durable. */
  executeSql(sql: string, parameters?: SqlParameter[]): Promise<SqlRow[]>;
  /** Runs `statements` in one transaction: all of them take effect, or none. */
  executeBatch(statements: SqlStatement[]): Promise<void>;
}

export interface FileSharer {
  /**
   * Offers `text` as a UTF-8 file. Cancelling is not an error. The promise may never settle,
   * because a share sheet does not always answer.
   */
  shareTextFile(fileName: string, text: string): Promise<void>;
  /** Removes every copy that `shareTextFile` left in the app's cache. */
  clearCachedFiles(): Promise<void>;
}

export interface StorageServices {
  database: Database;
  fileSharer: FileSharer;
}
