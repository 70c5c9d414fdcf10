import {
  BackSide,
  BufferAttribute,
  BufferGeometry,
  DynamicDrawUsage,
  Group,
  LineBasicMaterial,
  LineSegments,
  Mesh,
  MeshLambertMaterial,
  type Texture,
} from 'three';
import { colours } from '../../src/config/theme';
import { viewerColours } from '../../src/config/viewerColours';
import { COORDINATE_COUNT } from '../../src/domain/mesh/meshFrame';
import { LANDMARKS, LOOPS, NEIGHBOUR_VERTEX_IDS, QUADS } from '../../src/domain/mesh/topology';
import { UNWRAPPED_MESH } from './unwrappedMesh';

interface FaceSurface {
  object: Group;
  setVertices(vertices: Float32Array): void;
  setStyle(isSolid: boolean, wireframeOpacity: number): void;
}

/** Returns quads that join the upper and lower edges of a hole, starting at its corner. */
function closeHole(loop: readonly number[], cornerId: number): number[][] {
  const isClockwise = QUADS.some(quad =>
    quad.some((id, index) => id === loop[0] && quad[(index + 1) % 4] === loop[1]),
  );
  const getLoopVertex = (step: number): number =>
    loop.at((loop.indexOf(cornerId) + (isClockwise ? -step : step)) % loop.length)!;
  return Array.from({ length: loop.length / 2 }, (_, step) =>
    [step, step + 1, -step - 1, -step].map(getLoopVertex),
  );
}

const TRIANGLE_VERTEX_IDS = [
  ...QUADS,
  ...closeHole(LOOPS.eyeLeft, LANDMARKS.endocanthionLeft),
  ...closeHole(LOOPS.eyeRight, LANDMARKS.endocanthionRight),
  ...closeHole(LOOPS.mouth, LANDMARKS.mouthHoleCornerLeft),
].flatMap(([a, b, c, d]) => [a, b, c, a, c, d]);

const EDGE_VERTEX_IDS = NEIGHBOUR_VERTEX_IDS.flatMap((neighbourIds, vertexId) =>
  neighbourIds.filter(id => id > vertexId).flatMap(id => [vertexId, id]),
);

const UV_COORDINATES = UNWRAPPED_MESH.points.map((value, index) =>
  index % 2 === 0 ? value / UNWRAPPED_MESH.width : 1 - value / UNWRAPPED_MESH.height,
);

/** The lit mesh and its quad edges. They share one position buffer, which each frame rewrites. */
export function createFaceSurface(map: Texture): FaceSurface {
  const positions = new BufferAttribute(new Float32Array(COORDINATE_COUNT), 3);
  positions.setUsage(DynamicDrawUsage);
  const geometry = new BufferGeometry()
    .setAttribute('position', positions)
    .setAttribute('uv', new BufferAttribute(UV_COORDINATES, 2))
    .setIndex(TRIANGLE_VERTEX_IDS);
  const depthOffset = { polygonOffset: true, polygonOffsetFactor: 1, polygonOffsetUnits: 1 };
  const front = new Mesh(geometry, new MeshLambertMaterial({ map, ...depthOffset }));
  const back = new Mesh(
    geometry,
    new MeshLambertMaterial({ color: viewerColours.clay, side: BackSide, ...depthOffset }),
  );
  const wireframe = new LineSegments(
    new BufferGeometry().setAttribute('position', positions).setIndex(EDGE_VERTEX_IDS),
    new LineBasicMaterial({ color: colours.line, transparent: true, depthWrite: false }),
  );
  return {
    object: new Group().add(front, back, wireframe),
    setVertices(vertices) {
      positions.set(vertices).needsUpdate = true;
      geometry.computeVertexNormals();
    },
    setStyle(isSolid, wireframeOpacity) {
      // An unpainted surface still writes depth, which hides the edges behind it.
      front.material.colorWrite = isSolid;
      back.visible = isSolid;
      wireframe.material.opacity = wireframeOpacity;
    },
  };
}
