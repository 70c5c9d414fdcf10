import * as v from 'valibot';
import { guidanceListSchema, type Guidance } from '../guidance/guidanceSchema';
import { memoiseByReference } from '../memoiseByReference';
import { hasOnlyFiniteValues, type Matrix4 } from '../mesh/meshFrame';
import {
  decodeVertices,
  encodeVertices,
  finiteNumberSchema,
  matrix4Schema,
  verticesBase64Schema,
} from '../mesh/meshSnapshot';
import type { ViewState } from '../plan/reviewContent';

export type StreamFrame = {
  /** The host's clock, in milliseconds since the Unix epoch. */
  t: number;
  transform: Matrix4;
  vertices: Float32Array;
  guidance: Guidance[];
  overlayId: string | null;
  /** Whether vertex IDs are shown. */
  ids: boolean;
  viewState?: ViewState;
};

/** `frame` is null for a `{t}` message, which the host sends while it has no mesh. */
type StreamMessage = { frame: StreamFrame | null };

/** Twice the largest frame: 12 items of 1220 vertex IDs each, and the mesh. */
const MAX_MESSAGE_LENGTH = 192 * 1024;

const viewStateSchema = v.object({
  showPatches: v.boolean(),
  showArrows: v.boolean(),
  showAxis: v.boolean(),
  overlayOpacity: v.pipe(v.number(), v.minValue(0), v.maxValue(1)),
  selectedGuidanceIds: v.array(v.string()),
});

const frameSchema = v.object({
  t: finiteNumberSchema,
  transform: matrix4Schema,
  vertices: v.pipe(
    verticesBase64Schema,
    v.excludes('='),
    v.transform(decodeVertices),
    v.check<Float32Array>(hasOnlyFiniteValues),
  ),
  guidance: guidanceListSchema,
  overlayId: v.nullable(v.string()),
  ids: v.boolean(),
  viewState: v.optional(viewStateSchema),
});

const messageSchema = v.pipe(
  v.string(),
  v.maxLength(MAX_MESSAGE_LENGTH),
  v.parseJson(),
  v.union([frameSchema, v.strictObject({ t: finiteNumberSchema })]),
);

/** Returns JSON with every non-ASCII character escaped, so that sending needs no UTF-8 encoder. */
function stringifyAscii(value: object): string {
  return JSON.stringify(value).replace(
    /[\u0080-\uffff]/g,
    character => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

const getVerticesBase64 = memoiseByReference(encodeVertices);
const getGuidanceJson = memoiseByReference(stringifyAscii);

/** Returns `frame` as ASCII JSON. An unchanged mesh or plan is serialised only once. */
export function encodeStreamFrame({ vertices, guidance, ...fields }: StreamFrame): string {
  const head = stringifyAscii(fields).slice(0, -1);
  const verticesBase64 = getVerticesBase64(vertices);
  return `${head},"vertices":"${verticesBase64}","guidance":${getGuidanceJson(guidance)}}`;
}

/** Returns the `{t}` message that replaces a frame while the host has no mesh. */
export function encodeHeartbeat(timestampMs: number): string {
  return JSON.stringify({ t: timestampMs });
}

/** Validates and decodes a message from the host. Returns null when `data` is invalid. */
export function parseStreamMessage(data: unknown): StreamMessage | null {
  const result = v.safeParse(messageSchema, data, { abortEarly: true });
  return result.success ? { frame: 'vertices' in result.output ? result.output : null } : null;
}
