import * as v from 'valibot';
import { guidanceListSchema } from '../guidance/guidanceSchema';
import { meshSnapshotSchema } from '../mesh/meshSnapshot';
import { OUTLINE_PATH_PATTERN } from './outlinePath';
import { findNameError, findNotesError, MAX_NAME_LENGTH, MAX_NOTES_LENGTH } from './planFields';

const timestampSchema = v.pipe(
  v.string(),
  v.check(text => new Date(text).toJSON() === text, 'timestamp must be in toISOString format'),
);

export const nameSchema = v.pipe(
  v.string(),
  v.check(name => !findNameError(name), `name must hold 1–${MAX_NAME_LENGTH} code points`),
);

export const notesSchema = v.pipe(
  v.string(),
  v.check(notes => !findNotesError(notes), `notes must hold 0–${MAX_NOTES_LENGTH} code points`),
);

const headerEntries = { id: v.string(), name: nameSchema, createdAt: timestampSchema };

export const planSchema = v.object({
  ...headerEntries,
  updatedAt: timestampSchema,
  meshSnapshot: meshSnapshotSchema,
  guidance: guidanceListSchema,
  overlayId: v.nullable(v.string()),
  notes: notesSchema,
  status: v.picklist(['draft', 'saved']),
});
export type Plan = v.InferOutput<typeof planSchema>;

export const planSummarySchema = v.object({
  ...headerEntries,
  outlinePath: v.pipe(v.string(), v.regex(OUTLINE_PATH_PATTERN)),
});

/** What the library shows of a plan. Of a row that fails validation only the ID is known. */
export type PlanSummary =
  | (v.InferOutput<typeof planSummarySchema> & { isReadable: true })
  | { id: string; isReadable: false };
