import fc from 'fast-check';
import { mat4, quat, vec3 } from 'gl-matrix';
import { REFERENCE_VERTICES } from '../../../../src/domain/mesh/referenceFace';
import { getVertex } from '../../../../src/domain/mesh/meshFrame';
import { MIRROR_VERTEX_IDS, VERTEX_COUNT } from '../../../../src/domain/mesh/topology';
import { decodeNativeFrame } from '../../../../src/services/native/tracking/decodeNativeFrame';

const REFLECTION = mat4.fromScaling([], [-1, 1, 1]);
const OFF_CENTRE_PROJECTION = mat4.frustum([], -0.002, 0.003, -0.005, 0.006, 0.01, 10);

/** The user's left half (+x) stands 4 mm further forward, so a swap of sides is detectable. */
const ACTUAL_VERTICES = Float32Array.from(REFERENCE_VERTICES, (coordinate, index) =>
  index % 3 === 2 && REFERENCE_VERTICES[index - 2] > 0.01 ? coordinate + 0.004 : coordinate,
);
const MIRROR_IMAGE_VERTICES = Float32Array.from(
  MIRROR_VERTEX_IDS.flatMap(vertexId => {
    const [x, y, z] = getVertex(ACTUAL_VERTICES, vertexId);
    return [-x, y, z];
  }),
);

const multiplyMatrices = (...matrices) => matrices.reduce((a, b) => mat4.multiply([], a, b));

/** Every way in which a tracker can describe the mirrored picture of a face at `pose`. */
const MIRRORING_CONVENTIONS = {
  'the projection, as ARCore does': pose => ({
    projection: multiplyMatrices(REFLECTION, OFF_CENTRE_PROJECTION),
    transform: pose,
    vertices: ACTUAL_VERTICES,
  }),
  'the mesh': pose => ({
    projection: multiplyMatrices(REFLECTION, OFF_CENTRE_PROJECTION, REFLECTION),
    transform: multiplyMatrices(REFLECTION, pose, REFLECTION),
    vertices: MIRROR_IMAGE_VERTICES,
  }),
  'the transform': pose => ({
    projection: multiplyMatrices(REFLECTION, OFF_CENTRE_PROJECTION, REFLECTION),
    transform: multiplyMatrices(REFLECTION, pose),
    vertices: ACTUAL_VERTICES,
  }),
};

const angleArbitrary = fc.integer({ min: -60, max: 60 });
const poseArbitrary = fc
  .tuple(angleArbitrary, angleArbitrary, angleArbitrary, fc.integer({ min: -100, max: 100 }))
  .map(([pitch, yaw, roll, offsetMm]) =>
    mat4.fromRotationTranslation([], quat.fromEuler([], pitch, yaw, roll), [
      offsetMm / 1000,
      0.03,
      -0.4,
    ]),
  );

function decodeFace({ projection, transform, vertices }) {
  const sample = decodeNativeFrame({
    projection,
    faces: [{ vertices: Array.from(vertices), transform }],
  });
  return { projection: sample.projection, ...sample.faces[0] };
}

function projectVertex({ projection, transform, vertices }, vertexId) {
  return vec3.transformMat4(
    [],
    getVertex(vertices, vertexId),
    multiplyMatrices(projection, transform),
  );
}

function measureMaxDifference(actual, expected) {
  return Math.max(...Array.from(expected, (value, index) => Math.abs(value - actual[index])));
}

describe.each(Object.entries(MIRRORING_CONVENTIONS))(
  'a tracker that mirrors %s',
  (_, mirrorFace) => {
    test('decodeNativeFrame recovers the actual face, pose and projection', () => {
      fc.assert(
        fc.property(poseArbitrary, pose => {
          const { projection, transform, vertices } = decodeFace(mirrorFace(pose));
          expect(measureMaxDifference(projection, OFF_CENTRE_PROJECTION)).toBe(0);
          expect(measureMaxDifference(transform, pose)).toBe(0);
          expect(measureMaxDifference(vertices, ACTUAL_VERTICES)).toBe(0);
        }),
        { seed: 1, numRuns: 20 },
      );
    });

    test('decodeNativeFrame puts each vertex on the horizontally flipped picture', () => {
      fc.assert(
        fc.property(poseArbitrary, fc.nat(VERTEX_COUNT - 1), (pose, vertexId) => {
          const nativeFace = mirrorFace(pose);
          const nativeVertexId =
            nativeFace.vertices === MIRROR_IMAGE_VERTICES ? MIRROR_VERTEX_IDS[vertexId] : vertexId;
          const [nativeX, nativeY] = projectVertex(nativeFace, nativeVertexId);
          const [x, y] = projectVertex(decodeFace(nativeFace), vertexId);
          expect(x).toBeCloseTo(-nativeX, 6);
          expect(y).toBeCloseTo(nativeY, 6);
        }),
        { seed: 1, numRuns: 20 },
      );
    });
  },
);

test('decodeNativeFrame leaves a 468-vertex mesh for createFaceTracker to resample', () => {
  const vertices = Float32Array.from({ length: 468 * 3 }, (_, index) => index / 1e4);
  const projection = multiplyMatrices(REFLECTION, OFF_CENTRE_PROJECTION);
  expect(decodeFace({ projection, transform: mat4.identity([]), vertices }).vertices).toEqual(
    vertices,
  );
});
