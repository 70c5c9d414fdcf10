import { vec3 } from 'gl-matrix';
import type { Vector3 } from '../mesh/meshFrame';
import { REFERENCE_VERTICES } from '../mesh/referenceFace';
import { getRegionVertexIds, REGION_MAPS } from '../mesh/regionMap';
import { MIDLINE_VERTEX_IDS, MIRROR_VERTEX_IDS, VERTEX_COUNT } from '../mesh/topology';
import { computeCentroid } from './centroid';
import { measureFaceWidth } from './landmarkDistances';

/** The mid-sagittal plane. A direction that a degenerate mesh does not define is the zero vector. */
export interface MidPlane {
  origin: Vector3;
  /** Unit vector towards the `Left` regions. */
  normal: Vector3;
  /** Unit vector in the plane, out of the face. */
  forward: Vector3;
}

const LEFT_VERTEX_IDS = MIRROR_VERTEX_IDS.filter(
  (vertexId, mirrorId) => REFERENCE_VERTICES[vertexId * 3] > REFERENCE_VERTICES[mirrorId * 3],
);
const RIGHT_VERTEX_IDS = LEFT_VERTEX_IDS.map(vertexId => MIRROR_VERTEX_IDS[vertexId]);

const PAIRED_REGIONS = REGION_MAPS.filter(({ region }) => region.endsWith('Left')).map(
  ({ region }) => region.replace(/Left$/, ''),
);

export function computeMidPlane(vertices: Float32Array): MidPlane {
  const left = computeCentroid(vertices, LEFT_VERTEX_IDS);
  const right = computeCentroid(vertices, RIGHT_VERTEX_IDS);
  const midline = computeCentroid(vertices, MIDLINE_VERTEX_IDS);
  const origin: Vector3 = [0, 0, 0];
  const normal: Vector3 = [0, 0, 0];
  const forward: Vector3 = [0, 0, 1];
  // The three sets partition the mesh, so their weighted mean is the centroid of all vertices.
  vec3.lerp(origin, left, right, 0.5);
  vec3.lerp(origin, origin, midline, MIDLINE_VERTEX_IDS.length / VERTEX_COUNT);
  vec3.normalize(normal, vec3.subtract(normal, left, right));
  vec3.normalize(forward, vec3.scaleAndAdd(forward, forward, normal, -normal[2]));
  return { origin, normal, forward };
}

function measureMeanPlaneDistance(
  vertices: Float32Array,
  { origin, normal }: MidPlane,
  region: string,
): number {
  const vertexIds = getRegionVertexIds(region);
  const planeOffset = vec3.dot(origin, normal);
  let sum = 0;
  for (let index = 0; index < vertexIds.length; index++) {
    const offset = vertexIds[index] * 3;
    sum += Math.abs(
      vertices[offset] * normal[0] +
        vertices[offset + 1] * normal[1] +
        vertices[offset + 2] * normal[2] -
        planeOffset,
    );
  }
  return sum / vertexIds.length;
}

/**
 * Returns, for each mirrored pair, how much its sides' mean distances from the mid-sagittal plane
 * differ, as an unsigned percentage of their mean; null when that mean is zero.
 */
export function measureSymmetry(
  vertices: Float32Array,
): { region: string; differencePercent: number | null }[] {
  const midPlane = computeMidPlane(vertices);
  return PAIRED_REGIONS.map(region => {
    const left = measureMeanPlaneDistance(vertices, midPlane, `${region}Left`);
    const right = measureMeanPlaneDistance(vertices, midPlane, `${region}Right`);
    const mean = (left + right) / 2;
    return { region, differencePercent: mean > 0 ? (Math.abs(left - right) / mean) * 100 : null };
  });
}

/**
 * Returns how far the `Left` side of a paired `region` lies in front of its `Right` side, as a
 * percentage of half the face width; null when that width or a direction of `midPlane` is zero.
 */
export function measureMirrorDeviation(
  vertices: Float32Array,
  { normal, forward }: MidPlane,
  region: string,
): number | null {
  const halfWidth = measureFaceWidth(vertices) / 2;
  if (halfWidth === 0 || vec3.length(normal) === 0 || vec3.length(forward) === 0) {
    return null;
  }
  const left = computeCentroid(vertices, getRegionVertexIds(`${region}Left`));
  const right = computeCentroid(vertices, getRegionVertexIds(`${region}Right`));
  return ((vec3.dot(left, forward) - vec3.dot(right, forward)) / halfWidth) * 100;
}
