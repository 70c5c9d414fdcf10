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
  light: ['#FFF9F2', 0.66],
  medium: ['#FFE8CB', 0.58],
  tan: ['#F7CB94', 0.52],
  deep: ['#DDA06B', 0.48],
  veryDeep: ['#C07F54', 0.46],
};

/** The face in view may have any tone, so each of these is lighter than the lightest skin. */
const CAMERA_HIGHLIGHTS: PaintTable = {
  light: ['#FFF7EC', 0.46],
  medium: ['#FFE8C6', 0.33],
  tan: ['#FFE7BE', 0.29],
  deep: ['#FFE7BE', 0.24],
  veryDeep: ['#FFE7BE', 0.21],
};

const CHART_CONTOURS: PaintTable = {
  light: ['#8F5A42', 0.44],
  medium: ['#63351D', 0.46],
  tan: ['#421D0C', 0.5],
  deep: ['#220C04', 0.54],
  veryDeep: ['#0C0301', 0.58],
};

/** Each of these is darker than the deepest skin. */
const CAMERA_CONTOURS: PaintTable = {
  light: ['#380E00', 0.22],
  medium: ['#360D00', 0.29],
  tan: ['#300B00', 0.36],
  deep: ['#200700', 0.43],
  veryDeep: ['#120300', 0.46],
};

const BLUSHES: PaintTable = {
  light: ['#EE6478', 0.33],
  medium: ['#E0525E', 0.35],
  tan: ['#D94842', 0.35],
  deep: ['#C23640', 0.33],
  veryDeep: ['#AE283A', 0.31],
};

const LIP_TINTS: PaintTable = {
  light: ['#D42F42', 0.44],
  medium: ['#B32226', 0.46],
  tan: ['#A81A1F', 0.47],
  deep: ['#961328', 0.46],
  veryDeep: ['#8A101D', 0.46],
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
