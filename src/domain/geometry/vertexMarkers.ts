import { formatPoint } from './pathUnits';
import { measureFaceHeight, type ProjectedMesh } from './projectedMesh';
import { clampValue } from './shapes';

/** Returns the diameter of a selected vertex's marker, which grows with the zoom, in points. */
export function getSelectionDiameter(mesh: ProjectedMesh): number {
  return clampValue(measureFaceHeight(mesh) / 90, 3.5, 8);
}

/** Returns a path, in path units, that a stroke with round caps draws as a dot at each vertex. */
export function buildMarkerPath({ points }: ProjectedMesh, vertexIds: readonly number[]): string {
  return vertexIds
    .map(vertexId => `M${formatPoint(points[vertexId * 2], points[vertexId * 2 + 1])}h1`)
    .join('');
}
