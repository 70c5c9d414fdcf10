import * as v from 'valibot';
import { decodeMeshSnapshot } from '../../domain/mesh/meshSnapshot';
import { buildOutlinePath } from '../../domain/plan/outlinePath';
import {
  nameSchema,
  notesSchema,
  planSchema,
  type Plan,
  type PlanSummary,
} from '../../domain/plan/planSchema';
import type { Settings } from '../../domain/settings/settings';
import { memoiseUntilRejected } from './memoiseUntilRejected';
import { parsePlanRow, parseSettingRows, parseSummaryRow } from './parseRows';
import { prepareDatabase } from './prepareDatabase';
import type { Database } from './storageServices';

export interface PlanPage {
  summaries: PlanSummary[];
  /** The number of plans in all pages. */
  totalCount: number;
}

/** Every method rejects with a `DatabaseOpenError` while the database cannot be used. */
export interface Repository {
  /** Returns the page that follows the `offset` newest plans. It reads no mesh. */
  listPlans(offset: number): Promise<PlanPage>;
  /** Resolves with null when the row is missing or invalid. */
  readPlan(planId: string): Promise<Plan | null>;
  insertPlan(plan: Plan): Promise<void>;
  updateName(planId: string, name: string): Promise<void>;
  updateNotes(planId: string, notes: string): Promise<void>;
  deletePlan(planId: string): Promise<void>;
  readSettings(): Promise<Settings>;
  writeSettings(changes: Partial<Settings>): Promise<void>;
  deleteAllRows(): Promise<void>;
}

const PAGE_SIZE = 24;

/** The iOS driver binds an empty buffer's pointer, which can be NULL, for an empty string. */
const NOTES_PLACEHOLDER = "COALESCE(?, '')";

/** Values are validated before a write, so that nothing is stored that a read would reject. */
export function createRepository(database: Database): Repository {
  const ensurePrepared = memoiseUntilRejected(() => prepareDatabase(database));
  const executeSql: Database['executeSql'] = (sql, parameters) =>
    ensurePrepared().then(() => database.executeSql(sql, parameters));
  const executeBatch: Database['executeBatch'] = statements =>
    ensurePrepared().then(() => database.executeBatch(statements));

  return {
    async listPlans(offset) {
      const rows = await executeSql(
        `SELECT id, name, createdAt, outlinePath, (SELECT COUNT(*) FROM plans) AS totalCount
         FROM plans ORDER BY createdAt DESC, rowid DESC LIMIT ${PAGE_SIZE} OFFSET ?`,
        [String(offset)],
      );
      return {
        summaries: rows.map(parseSummaryRow),
        totalCount: Number(rows[0]?.totalCount ?? offset),
      };
    },

    async readPlan(planId) {
      const [row] = await executeSql('SELECT * FROM plans WHERE id = ?', [planId]);
      return parsePlanRow(row);
    },

    async insertPlan(plan) {
      v.assert(planSchema, plan);
      await executeSql(
        `INSERT INTO plans (id, name, createdAt, outlinePath, updatedAt, status, overlayId, notes,
           guidance, meshSnapshot)
         VALUES (?, ?, ?, ?, ?, ?, ?, ${NOTES_PLACEHOLDER}, ?, ?)`,
        [
          plan.id,
          plan.name,
          plan.createdAt,
          buildOutlinePath(decodeMeshSnapshot(plan.meshSnapshot).vertices),
          plan.updatedAt,
          plan.status,
          plan.overlayId,
          plan.notes,
          JSON.stringify(plan.guidance),
          JSON.stringify(plan.meshSnapshot),
        ],
      );
    },

    async updateName(planId, name) {
      await executeSql('UPDATE plans SET name = ?, updatedAt = ? WHERE id = ?', [
        v.parse(nameSchema, name),
        new Date().toISOString(),
        planId,
      ]);
    },

    async updateNotes(planId, notes) {
      await executeSql(
        `UPDATE plans SET notes = ${NOTES_PLACEHOLDER}, updatedAt = ? WHERE id = ?`,
        [v.parse(notesSchema, notes), new Date().toISOString(), planId],
      );
    },

    async deletePlan(planId) {
      await executeSql('DELETE FROM plans WHERE id = ?', [planId]);
    },

    async readSettings() {
      return parseSettingRows(await executeSql('SELECT name, value FROM settings'));
    },

    writeSettings(changes) {
      return executeBatch(
        Object.entries(changes).map(([name, value]) => ({
          sql: 'INSERT OR REPLACE INTO settings (name, value) VALUES (?, ?)',
          parameters: [name, JSON.stringify(value)],
        })),
      );
    },

    deleteAllRows() {
      return executeBatch([{ sql: 'DELETE FROM plans' }, { sql: 'DELETE FROM settings' }]);
    },
  };
}
