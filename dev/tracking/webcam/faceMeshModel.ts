import type { FaceGeometry, FaceMesh, Options, Results } from '@mediapipe/face_mesh';
import { mat4 } from 'gl-matrix';
import { computeBounds, type Bounds } from '../../../src/domain/geometry/shapes';
import type { Matrix4 } from '../../../src/domain/mesh/meshFrame';
import { SPARSE_COORDINATE_COUNT } from '../../../src/domain/mesh/resampleVertices';
import type { RawFace } from '../../../src/services/tracking/meshSource';

declare global {
  interface Window {
    FaceMesh: typeof FaceMesh;
  }
}

interface TrackedFace {
  face: RawFace;
  /** Projection of the picture, wherever it was placed. */
  projection: Matrix4;
  /** In fractions of the picture's size. */
  bounds: Bounds;
}

interface FaceMeshModel {
  /** `placement` is where `picture` is drawn, in fractions of the model's square 63° input. */
  trackFace(picture: ImageBitmap, placement: Bounds): Promise<TrackedFace | null>;
  /** Makes the next call search the whole input instead of the face's previous position. */
  resetTracking(): Promise<void>;
}

/** The package's scripts, WebAssembly and weights, served from the page's own origin. */
const ASSET_URLS = import.meta.glob<string>('./face_mesh*', {
  base: '/node_modules/@mediapipe/face_mesh',
  query: '?url&no-inline',
  import: 'default',
  eager: true,
  exhaustive: true,
});

const MODEL_OPTIONS: Options & { useCpuInference: boolean } = {
  enableFaceGeometry: true,
  // The geometry module aborts on the 478 refined landmarks.
  refineLandmarks: false,
  maxNumFaces: 1,
  useCpuInference: true,
};

/** The vertical field of view that the model assumes of its input; no option changes it. */
const MODEL_FOV_RADIANS = (63 * Math.PI) / 180;
/** Side of the model's square input, in pixels. */
const INPUT_SIZE = 540;
const NEAR_METRES = 0.01;
const FAR_METRES = 100;

const METRES_PER_CENTIMETRE = 0.01;
/** x, y, z, u, v. */
const VERTEX_STRIDE = 5;

const getAssetUrl = (fileName: string): string => ASSET_URLS[`./${fileName}`];

function loadScript(src: string): Promise<unknown> {
  return new Promise((onload, onerror) =>
    document.head.append(Object.assign(document.createElement('script'), { src, onload, onerror })),
  );
}

function convertGeometry(geometry: FaceGeometry): RawFace {
  const buffer = geometry.getMesh().getVertexBufferList();
  return {
    vertices: Float32Array.from(
      { length: SPARSE_COORDINATE_COUNT },
      (_, index) =>
        buffer[Math.floor(index / 3) * VERTEX_STRIDE + (index % 3)] * METRES_PER_CENTIMETRE,
    ),
    transform: geometry
      .getPoseTransformMatrix()
      .getPackedDataList()
      .map((value, index) => (index >= 12 && index < 15 ? value * METRES_PER_CENTIMETRE : value)),
  };
}

function computeProjection({ left, top, right, bottom }: Bounds): Matrix4 {
  const nearSize = 2 * NEAR_METRES * Math.tan(MODEL_FOV_RADIANS / 2);
  const projection: Matrix4 = [];
  mat4.frustum(
    projection,
    (left - 0.5) * nearSize,
    (right - 0.5) * nearSize,
    (0.5 - bottom) * nearSize,
    (0.5 - top) * nearSize,
    NEAR_METRES,
    FAR_METRES,
  );
  return projection;
}

/** Loads MediaPipe Face Mesh. Rejects in a browser without WebGL or WebAssembly. */
export async function loadFaceMeshModel(): Promise<FaceMeshModel> {
  // The package is a classic script that defines a global.
  await loadScript(getAssetUrl('face_mesh.js'));
  const model = new window.FaceMesh({ locateFile: getAssetUrl });
  let results: Results;
  model.setOptions(MODEL_OPTIONS);
  model.onResults(value => {
    results = value;
  });
  await model.initialize();
  const input = document.createElement('canvas');
  input.width = input.height = INPUT_SIZE;
  const context = input.getContext('2d')!;

  return {
    async trackFace(picture, placement) {
      const { left, top, right, bottom } = placement;
      context.clearRect(0, 0, INPUT_SIZE, INPUT_SIZE);
      context.drawImage(
        picture,
        left * INPUT_SIZE,
        top * INPUT_SIZE,
        (right - left) * INPUT_SIZE,
        (bottom - top) * INPUT_SIZE,
      );
      await model.send({ image: input });
      const [landmarks] = results.multiFaceLandmarks;
      if (!landmarks) {
        return null;
      }
      return {
        face: convertGeometry(results.multiFaceGeometry[0]),
        projection: computeProjection(placement),
        bounds: computeBounds(
          landmarks.map(({ x, y }) => ({
            x: (x - left) / (right - left),
            y: (y - top) / (bottom - top),
          })),
        ),
      };
    },
    // An empty input ends the track without the graph restart of `model.reset()`.
    resetTracking() {
      context.clearRect(0, 0, INPUT_SIZE, INPUT_SIZE);
      return model.send({ image: input });
    },
  };
}
