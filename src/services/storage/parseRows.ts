import * as v from 'valibot';
import { decodeMeshSnapshot } from '../../domain/mesh/meshSnapshot';
import { buildOutlinePath, OUTLINE_PATH_PATTERN } from '../../domain/plan/outlinePath';
import {
  planSchema,
  planSummarySchema,
  type Plan,
  type PlanSummary,
} from '../../domain/plan/planSchema';
import { parseSettings, type Settings } from '../../domain/settings/settings';
import type { SqlRow } from './storageServices';

const jsonSchema = v.pipe(v.string(), v.parseJson());
const settingValueSchema = v.fallback(jsonSchema, null);

const planRowSchema = v.object({
  ...planSchema.entries,
  guidance: v.pipe(jsonSchema, planSchema.entries.guidance),
  meshSnapshot: v.pipe(jsonSchema, planSchema.entries.meshSnapshot),
});

/** Returns null unless `row` holds a valid plan whose mesh projects to finite points. */
export function parsePlanRow(row: SqlRow | undefined): Plan | null {
  try {
    const plan = v.parse(planRowSchema, row);
    const { vertices } = decodeMeshSnapshot(plan.meshSnapshot);
    return OUTLINE_PATH_PATTERN.test(buildOutlinePath(vertices)) ? plan : null;
  } catch {
    return null;
  }
}

export function parseSummaryRow(row: SqlRow): PlanSummary {
  const result = v.safeParse(planSummarySchema, row);
  return result.success
    ? { ...result.output, isReadable: true }
    : { id: String(row.id), isReadable: false };
}

export function parseSettingRows(rows: SqlRow[]): Settings {
  return parseSettings(
    Object.fromEntries(rows.map(({ name, value }) => [name, v.parse(settingValueSchema, value)])),
  );
}
