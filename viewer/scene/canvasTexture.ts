import { CanvasTexture, SRGBColorSpace } from 'three';
import type { Size } from '../../src/domain/geometry/shapes';

interface DrawableTexture {
  texture: CanvasTexture;
  /** Clears the canvas, calls `drawContent` with a context in points and schedules the upload. */
  redrawCanvas(drawContent: (context: CanvasRenderingContext2D) => void): void;
}

/** Returns a texture of fixed size, so that redrawing it allocates nothing on the GPU. */
export function createDrawableTexture(size: Size, pixelsPerPoint: number): DrawableTexture {
  const canvas = document.createElement('canvas');
  canvas.width = size.width * pixelsPerPoint;
  canvas.height = size.height * pixelsPerPoint;
  const context = canvas.getContext('2d')!;
  const texture = new CanvasTexture(canvas);
  texture.colorSpace = SRGBColorSpace;
  texture.anisotropy = 4;
  return {
    texture,
    redrawCanvas(drawContent) {
      context.reset();
      context.scale(pixelsPerPoint, pixelsPerPoint);
      context.lineCap = 'round';
      context.lineJoin = 'round';
      context.textBaseline = 'middle';
      drawContent(context);
      texture.needsUpdate = true;
    },
  };
}
