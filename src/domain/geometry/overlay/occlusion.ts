import { mat4, vec3 } from 'gl-matrix';
import { measureFaceWidth } from '../../measurement/landmarkDistances';
import { getVertex, type Matrix4, type Vector3 } from '../../mesh/meshFrame';
import { LANDMARKS } from '../../mesh/topology';

/** Axis-aligned in face space. */
export interface Ellipsoid {
  centre: Vector3;
  radii: Vector3;
}

/** In face widths. The radius in x leaves the outline of a frontal face outside the ellipsoid. */
const RADIUS_X = 0.42;
const RADIUS_Z = 0.44;
const CENTRE_OFFSET_Z = 0.3;
/** In mesh heights. */
const RADIUS_Y = 0.5;
/** In radii. The cheeks lie inside the ellipsoid, but less than this far behind its centre. */
const MIN_HIDDEN_DEPTH = 0.42;

/** Returns an ellipsoid that approximates the head and hides the far side of a turned face. */
export function computeHeadOccluder(vertices: Float32Array): Ellipsoid {
  const left = getVertex(vertices, LANDMARKS.zygionLeft);
  const right = getVertex(vertices, LANDMARKS.zygionRight);
  const topY = vertices[LANDMARKS.meshTop * 3 + 1];
  const chinY = vertices[LANDMARKS.menton * 3 + 1];
  const width = measureFaceWidth(vertices);
  return {
    centre: [
      (left[0] + right[0]) / 2,
      (topY + chinY) / 2,
      (left[2] + right[2]) / 2 + CENTRE_OFFSET_Z * width,
    ],
    radii: [RADIUS_X * width, RADIUS_Y * (topY - chinY), RADIUS_Z * width],
  };
}

/** Returns a function of a position that is negative where `occluder` hides it from the camera. */
function createClearanceFunction(
  matrix: Matrix4,
  occluder: Ellipsoid,
): (position: Vector3) => number {
  const [centreX, centreY, centreZ] = occluder.centre;
  const [radiusX, radiusY, radiusZ] = occluder.radii;
  const inverse: Matrix4 = [];
  mat4.invert(inverse, matrix);
  // The camera is the preimage of clip space's −z direction; its w is 0 in an orthographic view.
  const cameraW = -inverse[11];
  // Rays are parallel, so a face that looks at the camera keeps its outline at any distance.
  // Coordinates below are in the space where `occluder` is the unit sphere.
  const ray: Vector3 = [
    (-inverse[8] - centreX * cameraW) / radiusX,
    (-inverse[9] - centreY * cameraW) / radiusY,
    (-inverse[10] - centreZ * cameraW) / radiusZ,
  ];
  vec3.normalize(ray, ray);
  const [rayX, rayY, rayZ] = ray;
  return position => {
    const x = (position[0] - centreX) / radiusX;
    const y = (position[1] - centreY) / radiusY;
    const z = (position[2] - centreZ) / radiusZ;
    const depth = -(x * rayX + y * rayY + z * rayZ);
    // A hidden position is behind the centre, on a ray that passes within one radius of it.
    return Math.max(MIN_HIDDEN_DEPTH - depth, x * x + y * y + z * z - depth * depth - 1);
  };
}

/** Returns a function that cuts a polyline into the parts that `occluder` leaves visible. */
export function createPolylineClipper(
  matrix: Matrix4,
  occluder: Ellipsoid,
): (polyline: Vector3[]) => Vector3[][] {
  const measureClearance = createClearanceFunction(matrix, occluder);
  return polyline => {
    const parts: Vector3[][] = [];
    let part: Vector3[] = [];
    let previousClearance = 0;
    for (let index = 0; index < polyline.length; index++) {
      const clearance = measureClearance(polyline[index]);
      if (clearance * previousClearance < 0) {
        const crossing: Vector3 = [0, 0, 0];
        const fraction = previousClearance / (previousClearance - clearance);
        vec3.lerp(crossing, polyline[index - 1], polyline[index], fraction);
        part.push(crossing);
      }
      if (clearance >= 0) {
        part.push(polyline[index]);
      } else if (part.length > 0) {
        parts.push(part);
        part = [];
      }
      previousClearance = clearance;
    }
    if (part.length > 0) {
      parts.push(part);
    }
    return parts;
  };
}
