import * as v from 'valibot';
import { finiteNumberSchema, vertexIdSchema } from '../mesh/meshSnapshot';
import { VERTEX_COUNT } from '../mesh/topology';

export const MAX_GUIDANCE_COUNT = 12;

export const LEGEND_COLOURS = [
  'gold',
  'blue',
  'rose',
  'warmRed',
  'mint',
  'violet',
  'cyan',
] as const;
export type LegendColour = (typeof LEGEND_COLOURS)[number];

export const EFFECTS = [
  'advance',
  'recede',
  'lift',
  'soften',
  'warm',
  'mattify',
  'keepNatural',
  'select',
] as const;
export type Effect = (typeof EFFECTS)[number];

export const PRODUCT_CATEGORIES = [
  'concealerLight',
  'highlighterSoft',
  'contourMatte',
  'blush',
  'lipTint',
  'settingPowder',
  'antiShinePowder',
  'skinTint',
  'none',
] as const;
export type ProductCategory = (typeof PRODUCT_CATEGORIES)[number];

export const ratioDefSchema = v.object({
  id: v.string(),
  label: v.string(),
  vertexA: vertexIdSchema,
  vertexB: vertexIdSchema,
  vertexC: vertexIdSchema,
  vertexD: vertexIdSchema,
  target: v.picklist(['phi', 'invPhi', 'phi2', 'phi3']),
});
export type RatioDef = v.InferOutput<typeof ratioDefSchema>;

const measurementSchema = v.variant('kind', [
  v.object({
    kind: v.literal('ratio'),
    ratioDef: ratioDefSchema,
    value: finiteNumberSchema,
    deviationPercent: finiteNumberSchema,
  }),
  v.object({ kind: v.literal('mirror'), deviationPercent: finiteNumberSchema }),
]);
/** The evidence behind an automatic item. `deviationPercent` is negative for "behind". */
export type Measurement = v.InferOutput<typeof measurementSchema>;

const guidanceSchema = v.object({
  id: v.string(),
  colour: v.picklist(LEGEND_COLOURS),
  region: v.string(),
  vertexIds: v.pipe(v.array(vertexIdSchema), v.minLength(1), v.maxLength(VERTEX_COUNT)),
  effect: v.picklist(EFFECTS),
  reason: v.string(),
  productCategory: v.picklist(PRODUCT_CATEGORIES),
  source: v.picklist(['auto', 'manual']),
  arrowFrom: vertexIdSchema,
  arrowTo: vertexIdSchema,
  measurement: v.optional(measurementSchema),
});
export type Guidance = v.InferOutput<typeof guidanceSchema>;

/** A plan's items, in the order shown. */
export const guidanceListSchema = v.pipe(v.array(guidanceSchema), v.maxLength(MAX_GUIDANCE_COUNT));
