import type { Database as Connection } from 'sql.js';
import type { SqlRow, SqlStatement } from '../../src/services/storage/storageServices';

const PLAN_WRITE = /^(INSERT INTO|UPDATE) plans\b/;

export function runStatement(connection: Connection, { sql, parameters }: SqlStatement): SqlRow[] {
  const statement = connection.prepare(sql, parameters);
  try {
    const rows: SqlRow[] = [];
    while (statement.step()) {
      rows.push(statement.getAsObject());
    }
    return rows;
  } finally {
    statement.free();
  }
}

/** An error from a statement or from `beforeCommit` rolls the transaction back. */
export function runTransaction(
  connection: Connection,
  statements: SqlStatement[],
  beforeCommit?: () => void,
): void {
  connection.run('BEGIN');
  try {
    statements.forEach(statement => runStatement(connection, statement));
    beforeCommit?.();
    connection.run('COMMIT');
  } catch (error) {
    try {
      connection.run('ROLLBACK');
    } catch {
      // After SQLITE_FULL, SQLite may already have rolled the transaction back.
    }
    throw error;
  }
}

/**
 * Makes SQLite raise "database or disk is full" if `sql` writes a plan. A page limit alone would
 * let the write reuse free pages, so this asks for more pages than the file has.
 */
export function simulateFullDisk(connection: Connection, sql: string): void {
  if (!PLAN_WRITE.test(sql)) {
    return;
  }
  const readPragma = (name: string): number =>
    Number(runStatement(connection, { sql: `PRAGMA ${name}` })[0][name]);
  const maxPageCount = readPragma('max_page_count');
  const pageCount = readPragma('page_count');
  connection.run(`PRAGMA max_page_count = ${pageCount}`);
  try {
    connection.run(
      `CREATE TABLE filler AS SELECT zeroblob(${pageCount * readPragma('page_size')})`,
    );
  } finally {
    connection.run(`PRAGMA max_page_count = ${maxPageCount}`);
  }
}
