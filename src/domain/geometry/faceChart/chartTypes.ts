/** Colours that fade out from the centre of an ellipse. */
export const SPOT_PAINTS = [
  'light',
  'shadow',
  'crease',
  'flush',
  'shine',
  'hairLight',
  'hairDark',
] as const;
export type SpotPaint = (typeof SPOT_PAINTS)[number];

export type FlatPaint =
  SpotPaint | 'skin' | 'hair' | 'lash' | 'glint' | 'mouth' | 'enamel' | 'tearDuct' | 'clothFold';

export type GradientPaint =
  'face' | 'brows' | 'iris' | 'upperLip' | 'lowerLip' | 'garment' | 'headband' | 'cap';

/** An SVG `matrix(a, b, c, d, e, f)`. */
export type AffineMatrix = [number, number, number, number, number, number];

export interface ChartShape {
  path: string;
  paint: FlatPaint | GradientPaint;
  opacity: number;
  /** Given for an outline, which is not filled. */
  strokeWidth?: number;
}

/** A soft-edged ellipse: the unit circle under `transform`. */
export interface ChartSpot {
  transform: AffineMatrix;
  paint: SpotPaint;
  opacity: number;
}

export type ChartMark = ChartShape | ChartSpot;

/** Marks in painting order. Coordinates are millimetres in the face plane, with +y down. */
export interface ChartGroup {
  clipPath?: string;
  marks: ChartMark[];
}

export type Headwear = 'hair' | 'headband';
