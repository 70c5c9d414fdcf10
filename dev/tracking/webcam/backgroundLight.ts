import type { Bounds } from '../../../src/domain/geometry/shapes';
import type { LightThresholds } from '../../../src/services/native/tracking/lowLight';

/** In the unit of `measureBackgroundLight`. */
export const BACKGROUND_LIGHT_THRESHOLDS: LightThresholds = { enter: 0.15, exit: 0.2 };

const GRID_SIZE = 16;
/** Columns within this many face widths of the face's centre may show the ears or the neck. */
const EXCLUDED_FACE_WIDTHS = 0.9;

/**
 * Returns the brightest value beside the head, from 0 to 1, or undefined when it fills
 * `picture`. Browsers have no light estimate, and the brightness of skin is not one.
 * `faceBounds` is in fractions of the picture's size.
 */
export function measureBackgroundLight(
  picture: ImageBitmap,
  faceBounds: Bounds,
): number | undefined {
  const { left, right, bottom } = faceBounds;
  const context = new OffscreenCanvas(GRID_SIZE, GRID_SIZE).getContext('2d')!;
  context.drawImage(picture, 0, 0, GRID_SIZE, GRID_SIZE);
  const values = context.getImageData(0, 0, GRID_SIZE, GRID_SIZE).data.filter((_, index) => {
    const x = (((index >> 2) % GRID_SIZE) + 0.5) / GRID_SIZE;
    const distance = Math.abs(x - (left + right) / 2);
    const isAlpha = index % 4 === 3;
    const isAboveShoulders = Math.floor(index / 4 / GRID_SIZE) + 1 <= bottom * GRID_SIZE;
    return !isAlpha && isAboveShoulders && distance > EXCLUDED_FACE_WIDTHS * (right - left);
  });
  return values.length > 0 ? Math.max(...values) / 255 : undefined;
}
