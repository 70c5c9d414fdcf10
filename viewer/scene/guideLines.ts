import {
  BufferGeometry,
  Color,
  DataTexture,
  DoubleSide,
  Float32BufferAttribute,
  Mesh,
  MeshBasicMaterial,
  RepeatWrapping,
  Vector2,
} from 'three';
import { LINE_HALO } from '../../src/config/markStyles';
import { colours } from '../../src/config/theme';
import type { OverlayStroke } from '../../src/domain/geometry/overlay/overlayShapes';
import { projectPosition } from '../../src/domain/geometry/projection';
import type { LayoutView } from './layoutView';

interface GuideLines {
  object: Mesh;
  placeStrokes(view: LayoutView, strokes: readonly OverlayStroke[]): void;
}

/** Length of one dash and its gap, in points. */
const DASH_PERIOD = 8;
const MAX_MITRE_RATIO = 2;

/** Returns the offset from `points[index]` to one edge of a mitred line of width 2. */
function computeEdgeOffset(points: readonly Vector2[], index: number): Vector2 {
  const point = points[index];
  const incoming = new Vector2().subVectors(point, points[index - 1] ?? point).normalize();
  const outgoing = new Vector2().subVectors(points[index + 1] ?? point, point).normalize();
  const tangent = incoming.clone().add(outgoing).normalize();
  const cosine = Math.max(tangent.dot(incoming), tangent.dot(outgoing), 1 / MAX_MITRE_RATIO);
  return new Vector2(-tangent.y, tangent.x).divideScalar(cosine);
}

function createHalo(stroke: OverlayStroke): OverlayStroke {
  return {
    ...stroke,
    colour: colours.halo,
    width: stroke.width + LINE_HALO.width,
    opacity: stroke.opacity * LINE_HALO.opacity,
  };
}

/** WebGL lines are one pixel wide, so each polyline becomes a strip that faces the viewpoint. */
function buildStripGeometry(view: LayoutView, strokes: readonly OverlayStroke[]): BufferGeometry {
  const positions: number[] = [];
  const vertexColours: number[] = [];
  const uvs: number[] = [];
  const indices: number[] = [];
  for (const { polylines, colour, width, isDashed, opacity } of strokes) {
    const { r, g, b } = new Color(colour);
    for (const polyline of polylines) {
      const points = polyline.map(position =>
        new Vector2().copy(projectPosition(view.mesh.matrix, position)),
      );
      let length = 0;
      points.forEach((point, index) => {
        if (index > 0) {
          const first = positions.length / 3 - 2;
          indices.push(first, first + 1, first + 2, first + 1, first + 3, first + 2);
          length += point.distanceTo(points[index - 1]);
        }
        const edgeOffset = computeEdgeOffset(points, index);
        for (const side of [-0.5, 0.5]) {
          const edgePoint = point.clone().addScaledVector(edgeOffset, side * width);
          positions.push(...view.unprojectPoint(edgePoint, polyline[index]));
          vertexColours.push(r, g, b, opacity);
          uvs.push(isDashed ? length / DASH_PERIOD : 0.25, 0);
        }
      });
    }
  }
  return new BufferGeometry()
    .setAttribute('position', new Float32BufferAttribute(positions, 3))
    .setAttribute('color', new Float32BufferAttribute(vertexColours, 4))
    .setAttribute('uv', new Float32BufferAttribute(uvs, 2))
    .setIndex(indices);
}

/** The line work of the guide overlay and the symmetry axis, in one draw call. */
export function createGuideLines(): GuideLines {
  const dashPattern = new DataTexture(new Uint8Array(8).fill(255, 0, 4), 2, 1);
  dashPattern.wrapS = RepeatWrapping;
  dashPattern.needsUpdate = true;
  const object = new Mesh(
    new BufferGeometry(),
    new MeshBasicMaterial({
      map: dashPattern,
      vertexColors: true,
      transparent: true,
      depthTest: false,
      side: DoubleSide,
      forceSinglePass: true,
    }),
  );
  return {
    object,
    placeStrokes(view, strokes) {
      object.geometry.dispose();
      object.geometry = buildStripGeometry(view, [...strokes.map(createHalo), ...strokes]);
      object.visible = strokes.length > 0;
    },
  };
}
