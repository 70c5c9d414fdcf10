import { MathUtils, Matrix4, PerspectiveCamera, Vector3, type Group } from 'three';
import { projectMesh, type ProjectedMesh } from '../../src/domain/geometry/projectedMesh';
import type { Point } from '../../src/domain/geometry/shapes';
import { IDENTITY_VIEWPORT } from '../../src/domain/geometry/viewport';
import type { Vector3 as Position } from '../../src/domain/mesh/meshFrame';
import { VERTEX_COUNT } from '../../src/domain/mesh/topology';
import type { FaceContent } from '../faceContent';

/** Where the face is seen from, in face space. */
export interface Viewpoint {
  eye: Vector3;
  target: Vector3;
  /** In points; it sets the angular size of labels and lines. */
  focalLength: number;
  /** Side of the square view, in points. */
  size: number;
}

/** The face as a flat picture, in which the phone's layout functions place labels. */
export interface LayoutView {
  mesh: ProjectedMesh;
  /** Returns the face-space position that appears at `point` and has the depth of `anchor`. */
  unprojectPoint(point: Point, anchor: Position): Vector3;
}

/** Marks that keep their apparent size, and so are laid out again when the viewpoint moves. */
export interface Annotation {
  object: Group;
  update(view: LayoutView, content: FaceContent): void;
}

export function createLayoutView(vertices: Float32Array, viewpoint: Viewpoint): LayoutView {
  const { eye, target, focalLength, size } = viewpoint;
  const fieldOfView = MathUtils.radToDeg(2 * Math.atan(size / 2 / focalLength));
  const camera = new PerspectiveCamera(fieldOfView, 1, 0.01, 100);
  camera.position.copy(eye);
  camera.lookAt(target);
  camera.updateMatrixWorld();
  const transform = camera.matrixWorldInverse.elements;
  const mesh = projectMesh(
    {
      frame: { vertexCount: VERTEX_COUNT, vertices, transform, capturedAt: '' },
      projection: camera.projectionMatrix.elements,
    },
    { width: size, height: size, mirror: false, viewport: IDENTITY_VIEWPORT },
  );
  const faceToView = new Matrix4().fromArray(mesh.matrix);
  const viewToFace = faceToView.clone().invert();
  return {
    mesh,
    unprojectPoint: ({ x, y }, anchor) =>
      new Vector3(...anchor).applyMatrix4(faceToView).setX(x).setY(y).applyMatrix4(viewToFace),
  };
}
