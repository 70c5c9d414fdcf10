import { mat4 } from 'gl-matrix';
import { getVertex, type Matrix4, type TrackedFrame } from '../mesh/meshFrame';
import { ADJACENT_QUADS, LANDMARKS, LOOPS, VERTEX_COUNT } from '../mesh/topology';
import {
  computeScreenMatrix,
  projectPosition,
  projectVertices,
  type ViewGeometry,
} from './projection';
import {
  clampValue,
  computeBounds,
  measurePointDistance,
  type Bounds,
  type Point,
  type Size,
} from './shapes';

/** One frame in view coordinates; the input of every face layer. */
export interface ProjectedMesh extends Size {
  /** Face-space positions, in metres. */
  vertices: Float32Array;
  /** Flat `[x, y, …]` in view points. */
  points: Float32Array;
  /** 1 for each vertex that belongs to a front-facing quad, otherwise 0. */
  visibility: Uint8Array;
  /** Face space to view points; see `projectPosition`. */
  matrix: Matrix4;
}

/** The head turns too little in this many frames for stale visibility to show. */
const VISIBILITY_REFRESH_INTERVAL = 4;
/** The height, in points, of a face whose marks are drawn at a scale of 1. */
const NOMINAL_FACE_HEIGHT = 310;
const MAX_MARK_SCALE = 1.3;

function computeVisibility(points: Float32Array, matrix: Matrix4): Uint8Array {
  // Every reflection between face space and the view flips both the winding and the determinant.
  const isFrontAreaNegative = mat4.determinant(matrix) > 0;
  const visibility = new Uint8Array(VERTEX_COUNT);
  const adjacentQuads = ADJACENT_QUADS;
  // One front-facing quad marks four vertices visible, so most quads are never tested.
  for (let vertexId = 0; vertexId >= 0; vertexId = visibility.indexOf(0, vertexId + 1)) {
    const quads = adjacentQuads[vertexId];
    for (let quadIndex = quads.length - 1; quadIndex >= 0; quadIndex--) {
      const quad = quads[quadIndex];
      const a = quad[0] * 2;
      const b = quad[1] * 2;
      const c = quad[2] * 2;
      const d = quad[3] * 2;
      const isAreaNegative =
        (points[c] - points[a]) * (points[d + 1] - points[b + 1]) <
        (points[c + 1] - points[a + 1]) * (points[d] - points[b]);
      if (isAreaNegative === isFrontAreaNegative) {
        visibility[a >> 1] = visibility[b >> 1] = visibility[c >> 1] = visibility[d >> 1] = 1;
        break;
      }
    }
  }
  return visibility;
}

/** Projects a frame. Visibility is computed unless `knownVisibility` is given. */
export function projectMesh(
  trackedFrame: TrackedFrame,
  view: ViewGeometry,
  knownVisibility?: Uint8Array,
): ProjectedMesh {
  const { vertices } = trackedFrame.frame;
  const matrix = computeScreenMatrix(trackedFrame, view);
  const points = projectVertices(vertices, matrix);
  const visibility = knownVisibility ?? computeVisibility(points, matrix);
  return { vertices, points, visibility, matrix, width: view.width, height: view.height };
}

type MeshProjector = (trackedFrame: TrackedFrame, view: ViewGeometry) => ProjectedMesh;

/** Returns a `projectMesh` for consecutive frames that refreshes visibility every fourth call. */
export function createMeshProjector(): MeshProjector {
  let callCount = 0;
  let visibility: Uint8Array | undefined;
  return (trackedFrame, view) => {
    const isRefreshDue = callCount++ % VISIBILITY_REFRESH_INTERVAL === 0;
    const mesh = projectMesh(trackedFrame, view, isRefreshDue ? undefined : visibility);
    visibility = mesh.visibility;
    return mesh;
  };
}

export function getVertexPoint({ points }: ProjectedMesh, vertexId: number): Point {
  return { x: points[vertexId * 2], y: points[vertexId * 2 + 1] };
}

/** Returns the on-screen distance from the top of the mesh to the chin, in points. */
export function measureFaceHeight(mesh: ProjectedMesh): number {
  const top = getVertexPoint(mesh, LANDMARKS.meshTop);
  const chin = getVertexPoint(mesh, LANDMARKS.menton);
  return measurePointDistance(top, chin);
}

/**
 * Returns the factor for line widths and badges that suits the face's size on screen. Steps of a
 * tenth keep it constant from one live frame to the next.
 */
export function computeMarkScale(mesh: ProjectedMesh, minimum: number): number {
  const scale = Math.round((measureFaceHeight(mesh) / NOMINAL_FACE_HEIGHT) * 10) / 10;
  return clampValue(scale, minimum, MAX_MARK_SCALE);
}

/** Returns the on-screen bounds of the face without projecting the whole mesh. */
export function computeFaceBounds(trackedFrame: TrackedFrame, view: ViewGeometry): Bounds {
  const matrix = computeScreenMatrix(trackedFrame, view);
  return computeBounds(
    [...LOOPS.outer, LANDMARKS.pronasale].map(vertexId =>
      projectPosition(matrix, getVertex(trackedFrame.frame.vertices, vertexId)),
    ),
  );
}
