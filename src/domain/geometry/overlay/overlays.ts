import * as v from 'valibot';
import blueGuide from '../../../assets/overlays/blueGuide.json';
import dodeca from '../../../assets/overlays/dodeca.json';
import facialThirds from '../../../assets/overlays/facialThirds.json';
import goldenMask from '../../../assets/overlays/goldenMask.json';
import jawCurve from '../../../assets/overlays/jawCurve.json';
import phiLines from '../../../assets/overlays/phiLines.json';
import { overlayColours } from '../../../config/overlayColours';

const lineSchema = v.strictObject({
  name: v.string(),
  pointIndices: v.array(v.number()),
  /** Continues the line from its first point into its mirror image, which is otherwise a copy. */
  isJoined: v.optional(v.boolean()),
  isSmooth: v.optional(v.boolean()),
  /** Index of the point whose x, or y, the whole line takes. */
  alignX: v.optional(v.number()),
  alignY: v.optional(v.number()),
  /** Bends a line with `alignY` into the parabola y = curvature · x², in face widths. */
  curvature: v.optional(v.number(), 0),
});

const strokeSchema = v.strictObject({
  colour: v.picklist(Object.keys(overlayColours) as (keyof typeof overlayColours)[]),
  width: v.number(),
  opacity: v.optional(v.number(), 1),
  isDashed: v.optional(v.boolean(), false),
  lines: v.optional(v.array(lineSchema), []),
  dotIndices: v.optional(v.array(v.number()), []),
});

const overlaySchema = v.strictObject({
  id: v.string(),
  name: v.string(),
  kind: v.picklist(['mask', 'guide', 'dodeca', 'curve']),
  description: v.string(),
  showsThroughHead: v.optional(v.boolean()),
  /** `[regionAnchorVertexId, offsetX, offsetY, offsetZ?]` in face widths, for the `Left` half. */
  points: v.array(v.strictTuple([v.number(), v.number(), v.number(), v.optional(v.number(), 0)])),
  strokes: v.array(strokeSchema),
  labels: v.optional(
    v.array(
      v.strictObject({
        text: v.string(),
        /** The label sits at the mean of these points. */
        pointIndices: v.array(v.number()),
        /** Includes the points' mirror images in that mean. */
        isCentred: v.optional(v.boolean()),
      }),
    ),
    [],
  ),
});

export type Overlay = v.InferOutput<typeof overlaySchema>;
export type OverlayLine = v.InferOutput<typeof lineSchema>;

/** In the picker's order. The format is described in docs/overlays.md. */
export const OVERLAYS: readonly Overlay[] = v.parse(v.array(overlaySchema), [
  goldenMask,
  blueGuide,
  dodeca,
  facialThirds,
  jawCurve,
  phiLines,
]);

export function findOverlay(overlayId: string | null): Overlay | undefined {
  return OVERLAYS.find(({ id }) => id === overlayId);
}
