import type { ProductEffect } from '../domain/geometry/effect/effectShapes';
import type { SkinTone } from '../domain/settings/skinTone';
import { skinColours } from './theme';

/** What lies under the Effect view. */
export type EffectBackground = 'camera' | 'chart';

/** `opacity` applies at the centre of a spot. */
type ProductPaint = [colour: string, opacity: number];

type PaintTable = Record<SkinTone, ProductPaint>;

/** The chart has the chosen tone, so its highlights can be true bronze and copper. */
const CHART_HIGHLIGHTS: PaintTable = {
  light: ['#FFF9F2', 0.54],
  medium: ['#FFE8CB', 0.42],
  tan: ['#F7CB94', 0.38],
  deep: ['#DDA06B', 0.35],
  veryDeep: ['#C07F54', 0.34],
};

/** The face in view may have any tone, so each of these is lighter than the lightest skin. */
const CAMERA_HIGHLIGHTS: PaintTable = {
  light: ['#FFF5E6', 0.38],
  medium: ['#FFE7BE', 0.25],
  tan: ['#FFE7BE', 0.22],
  deep: ['#FFE7BE', 0.19],
  veryDeep: ['#FFE7BE', 0.18],
};

const CHART_CONTOURS: PaintTable = {
  light: ['#8F5A42', 0.36],
  medium: ['#63351D', 0.38],
  tan: ['#421D0C', 0.42],
  deep: ['#220C04', 0.48],
  veryDeep: ['#0C0301', 0.48],
};

/** Each of these is darker than the deepest skin. */
const CAMERA_CONTOURS: PaintTable = {
  light: ['#380E00', 0.18],
  medium: ['#360D00', 0.23],
  tan: ['#300B00', 0.3],
  deep: ['#200700', 0.38],
  veryDeep: ['#120300', 0.46],
};

/** A dense pigment at a low opacity tints the skin and keeps its shadows; a pale one would glow. */
const BLUSHES: PaintTable = {
  light: ['#E03E5C', 0.21],
  medium: ['#CE2C3E', 0.22],
  tan: ['#CC2C28', 0.24],
  deep: ['#B82236', 0.24],
  veryDeep: ['#A61A32', 0.25],
};

const LIP_TINTS: PaintTable = {
  light: ['#C4203A', 0.33],
  medium: ['#96161C', 0.4],
  tan: ['#901219', 0.42],
  deep: ['#800C28', 0.46],
  veryDeep: ['#7C0A18', 0.46],
};

const SOFTEN_OPACITY_RATIO = 0.62;
const POWDER_OPACITY = 0.24;

export function createEffectPalette(
  skinTone: SkinTone,
  background: EffectBackground,
): Record<ProductEffect, ProductPaint> {
  const isChart = background === 'chart';
  const [blushColour, blushOpacity] = BLUSHES[skinTone];
  return {
    advance: (isChart ? CHART_HIGHLIGHTS : CAMERA_HIGHLIGHTS)[skinTone],
    recede: (isChart ? CHART_CONTOURS : CAMERA_CONTOURS)[skinTone],
    lift: BLUSHES[skinTone],
    soften: [blushColour, blushOpacity * SOFTEN_OPACITY_RATIO],
    warm: LIP_TINTS[skinTone],
    // The chart shows matte by leaving out its own shine spots.
    mattify: [skinColours[skinTone], isChart ? 0 : POWDER_OPACITY],
  };
}
