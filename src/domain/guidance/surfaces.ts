import type { Segment } from '../measurement/ratios';
import type { ProductCategory } from './guidanceSchema';

export type SurfaceId =
  | 'foreheadEdge'
  | 'temple'
  | 'cheekbone'
  | 'cheekHollow'
  | 'jaw'
  | 'chin'
  | 'underEye'
  | 'noseSide'
  | 'cheekToTemple'
  | 'lips'
  | 'foreheadCentre'
  | 'noseTip';

/** `Left` is +x in face space, which is not the person's own left on every tracker. */
export const SIDES = ['Left', 'Right'] as const;
export type Side = (typeof SIDES)[number];

/**
 * A review surface. A paired one is measured against its mirror image, and one that has a ratio
 * with its `id` in ratios.json is measured against that ratio's target.
 */
export interface Surface {
  id: SurfaceId;
  isPaired: boolean;
  /** `depth` yields advance or recede; the other rules yield the effect of the same name. */
  rule: 'depth' | 'lift' | 'warm' | 'mattify';
  /** The stroke that lays the product down, on the `Left` side. */
  arrow: Segment;
  /** Replaces the default product of the advance effect. */
  advanceProduct?: ProductCategory;
}

/** The order breaks ties, both in the cap and in the order shown. */
export const SURFACES: readonly Surface[] = [
  { id: 'foreheadEdge', isPaired: true, rule: 'depth', arrow: [1036, 659] },
  { id: 'temple', isPaired: true, rule: 'depth', arrow: [663, 616] },
  {
    id: 'cheekbone',
    isPaired: true,
    rule: 'depth',
    arrow: [602, 786],
    advanceProduct: 'highlighterSoft',
  },
  { id: 'cheekHollow', isPaired: true, rule: 'depth', arrow: [1060, 880] },
  { id: 'jaw', isPaired: true, rule: 'depth', arrow: [509, 906] },
  { id: 'chin', isPaired: false, rule: 'depth', arrow: [32, 35] },
  { id: 'underEye', isPaired: true, rule: 'depth', arrow: [816, 811] },
  { id: 'noseSide', isPaired: true, rule: 'depth', arrow: [797, 794] },
  { id: 'cheekToTemple', isPaired: true, rule: 'lift', arrow: [599, 1046] },
  { id: 'lips', isPaired: false, rule: 'warm', arrow: [27, 713] },
  { id: 'foreheadCentre', isPaired: false, rule: 'mattify', arrow: [1022, 19] },
  { id: 'noseTip', isPaired: false, rule: 'mattify', arrow: [11, 8] },
];

/** Returns true for the surfaces that the cap never cuts: the lips and the two violet ones. */
export function hasReservedSlot({ rule }: Surface): boolean {
  return rule === 'warm' || rule === 'mattify';
}

/** The region of a manual item that lies mostly in no single surface. */
export const GENERAL_REGION = 'paintedArea';

/** A whole surface, or one `side` of a paired surface. */
export interface SurfaceRegion {
  surface: Surface;
  side?: Side;
}

/** Returns the `Guidance.region` value, such as `temple` or `templeLeft`. */
export function formatRegion({ surface, side }: SurfaceRegion): string {
  return surface.id + (side ?? '');
}

const SURFACE_REGIONS = new Map(
  SURFACES.flatMap((surface): SurfaceRegion[] => [
    { surface },
    ...(surface.isPaired ? SIDES.map(side => ({ surface, side })) : []),
  ]).map(surfaceRegion => [formatRegion(surfaceRegion), surfaceRegion]),
);

/** Inverse of `formatRegion`; undefined for any other string. */
export function parseRegion(region: string): SurfaceRegion | undefined {
  return SURFACE_REGIONS.get(region);
}

/** Returns the names of the regionMap.json entries that make up a region. */
export function listMappedRegions({ surface, side }: SurfaceRegion): string[] {
  const sides = surface.isPaired && !side ? SIDES : [side];
  return sides.map(mappedSide => formatRegion({ surface, side: mappedSide }));
}
