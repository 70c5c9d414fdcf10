import { getBoundsCentre, type Bounds, type Point } from '../../../src/domain/geometry/shapes';
import { createLowLightDetector } from '../../../src/services/native/tracking/lowLight';
import type { MeshSample } from '../../../src/services/tracking/meshSource';
import { BACKGROUND_LIGHT_THRESHOLDS, measureBackgroundLight } from './backgroundLight';
import { loadFaceMeshModel } from './faceMeshModel';

export type FaceDetector = (picture: ImageBitmap) => Promise<MeshSample>;

/** The fraction of the model's 63° input that the picture of a typical 44° webcam spans. */
const PICTURE_HEIGHT = 2 / 3;
/** The fraction of the face's offset from the input's centre that each frame removes. */
const CENTRING_GAIN = 0.15;

/** Returns the placement that puts `focus`, in fractions of `picture`, at the input's centre. */
function placePicture(picture: ImageBitmap, focus: Point, height: number): Bounds {
  const width = (height * picture.width) / picture.height;
  const left = 0.5 - focus.x * width;
  const top = 0.5 - focus.y * height;
  return { left, top, right: left + width, bottom: top + height };
}

/**
 * Loads a detector that keeps the face at the centre of the model's input. Off-centre, the model
 * shears the mesh by several millimetres, so the plan would depend on where the person sits.
 */
export async function loadFaceDetector(): Promise<FaceDetector> {
  const model = await loadFaceMeshModel();
  const detectLowLight = createLowLightDetector(BACKGROUND_LIGHT_THRESHOLDS);
  let focus: Point | null = null;

  async function locateFace(picture: ImageBitmap): Promise<Point | null> {
    const fittedHeight = Math.min(1, picture.height / picture.width);
    const placement = placePicture(picture, { x: 0.5, y: 0.5 }, fittedHeight);
    const result = await model.trackFace(picture, placement);
    if (!result) {
      return null;
    }
    await model.resetTracking();
    return getBoundsCentre(result.bounds);
  }

  return async picture => {
    const trackAtFocus = async (): ReturnType<typeof model.trackFace> =>
      focus && model.trackFace(picture, placePicture(picture, focus, PICTURE_HEIGHT));
    let result = await trackAtFocus();
    if (!result) {
      focus = await locateFace(picture);
      result = await trackAtFocus();
    }
    if (!focus || !result) {
      return { faces: [], projection: [], isLowLight: false };
    }
    const { face, projection, bounds } = result;
    const faceCentre = getBoundsCentre(bounds);
    focus.x += CENTRING_GAIN * (faceCentre.x - focus.x);
    focus.y += CENTRING_GAIN * (faceCentre.y - focus.y);
    const isLowLight = detectLowLight(measureBackgroundLight(picture, bounds));
    return { faces: [face], projection, isLowLight };
  };
}
