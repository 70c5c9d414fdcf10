/**
 * The statements at index `n` take the schema from version `n` to `n + 1`. A released entry never
 * changes: append a new one.
 */
export const MIGRATIONS: readonly (readonly string[])[] = [
  [
    // SQLite reads a row front to back, so the library's columns come first and the mesh last.
    `CREATE TABLE plans (
      id TEXT PRIMARY KEY NOT NULL,
      name TEXT NOT NULL,
      createdAt TEXT NOT NULL,
      outlinePath TEXT NOT NULL,
      updatedAt TEXT NOT NULL,
      status TEXT NOT NULL,
      overlayId TEXT,
      notes TEXT NOT NULL,
      guidance TEXT NOT NULL,
      meshSnapshot TEXT NOT NULL
    )`,
    'CREATE INDEX plansByCreatedAt ON plans (createdAt)',
    'CREATE TABLE settings (name TEXT PRIMARY KEY NOT NULL, value TEXT NOT NULL)',
  ],
];
