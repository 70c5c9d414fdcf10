import { mat4 } from 'gl-matrix';
import type { ProjectedMesh } from '../../src/domain/geometry/projectedMesh';
import { projectVertices } from '../../src/domain/geometry/projection';
import { getVertex, type Matrix4, type Vector3 } from '../../src/domain/mesh/meshFrame';
import { REFERENCE_VERTICES } from '../../src/domain/mesh/referenceFace';
import { VERTEX_COUNT } from '../../src/domain/mesh/topology';

/** In points. The face is then as tall as on a phone, so line widths keep their proportions. */
const TEXTURE_SIZE = 384;
const POINTS_PER_METRE = 1660;
/** A sphere through the eyes, centred on the z axis, in metres. */
const SPHERE = { centreZ: -0.08, radius: 0.126 };

/** Azimuthal equidistant projection, which keeps the cheeks as sharp as the front of the face. */
function unwrapVertex(vertexId: number): Vector3 {
  const [x, y, z] = getVertex(REFERENCE_VERTICES, vertexId);
  const arcLength = SPHERE.radius * Math.atan2(Math.hypot(x, y), z - SPHERE.centreZ);
  const azimuth = Math.atan2(y, x);
  return [arcLength * Math.cos(azimuth), arcLength * Math.sin(azimuth), 0];
}

function unwrapReferenceFace(): ProjectedMesh {
  const vertices = new Float32Array([...Array(VERTEX_COUNT).keys()].flatMap(unwrapVertex));
  const matrix: Matrix4 = [];
  mat4.fromTranslation(matrix, [TEXTURE_SIZE / 2, TEXTURE_SIZE / 2, 0]);
  mat4.scale(matrix, matrix, [POINTS_PER_METRE, -POINTS_PER_METRE, 1]);
  const points = projectVertices(vertices, matrix);
  const visibility = new Uint8Array(VERTEX_COUNT).fill(1);
  return { vertices, points, visibility, matrix, width: TEXTURE_SIZE, height: TEXTURE_SIZE };
}

/**
 * The UV layout as a flat mesh, which the phone's path builders accept. It is the same for every
 * face, so the texture depends on the plan alone and a live frame does not redraw it.
 */
export const UNWRAPPED_MESH = unwrapReferenceFace();
