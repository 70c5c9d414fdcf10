import fc from 'fast-check';
import { layOutArrows } from '../../../src/domain/geometry/arrowLayout';
import { createFrontalFrame } from '../../../src/domain/geometry/frontalFrame';
import { buildPatchBands } from '../../../src/domain/geometry/patchPaths';
import { groupPatches } from '../../../src/domain/geometry/planGroups';
import { getVertexPoint, projectMesh } from '../../../src/domain/geometry/projectedMesh';
import { isPointInPolygon } from '../../../src/domain/geometry/shapes';
import { computeGuidance } from '../../../src/domain/guidance/computeGuidance';
import { REFERENCE_VERTICES } from '../../../src/domain/mesh/referenceFace';
import { LANDMARKS, VERTEX_COUNT } from '../../../src/domain/mesh/topology';
import {
  createManualItem,
  createReplayVertices,
  mapVertices,
  REPLAY_FACE_IDS,
} from '../../support/meshFixtures';
import {
  createCameraFrame,
  createProjectedMesh,
  parseSubpaths,
  PHONE_VIEW,
} from '../../support/projectionFixtures';

/** Samples a `M … Q … T …` spline at the ends and the middle of each curve. */
function flattenSpline([start, firstControl, ...ends]) {
  const polygon = [start];
  let control = firstControl;
  for (const end of ends) {
    const previous = polygon.at(-1);
    polygon.push(
      { x: (previous.x + 2 * control.x + end.x) / 4, y: (previous.y + 2 * control.y + end.y) / 4 },
      end,
    );
    control = { x: 2 * end.x - control.x, y: 2 * end.y - control.y };
  }
  return polygon;
}

function isInsidePatch(mesh, item, point) {
  const polygons = parseSubpaths(buildPatchBands(mesh, [item]).at(-1)).map(flattenSpline);
  return polygons.filter(polygon => isPointInPolygon(point, polygon)).length % 2 === 1;
}

test.each(REPLAY_FACE_IDS)('every arrow tip of %s lies inside the drawn patch', faceId => {
  const mesh = createProjectedMesh({ faceId });
  const getTips = item =>
    parseSubpaths(layOutArrows(mesh, [item], [item.id]).path).map(points => points[1]);
  const outsideIds = computeGuidance(mesh.vertices)
    .filter(item => getTips(item).some(tip => !isInsidePatch(mesh, item, tip)))
    .map(item => item.id);
  expect(outsideIds).toEqual([]);
});

test('the lip patch leaves an open mouth clear', () => {
  const { frame, projection } = createCameraFrame();
  const partingY =
    (frame.vertices[LANDMARKS.stomionUpper * 3 + 1] +
      frame.vertices[LANDMARKS.stomionLower * 3 + 1]) /
    2;
  const vertices = mapVertices(frame.vertices, ([x, y, z]) => [x, y < partingY ? y - 0.01 : y, z]);
  const mesh = projectMesh({ frame: { ...frame, vertices }, projection }, PHONE_VIEW);
  const lips = computeGuidance(frame.vertices).find(item => item.region === 'lips');
  const { x, y } = getVertexPoint(mesh, LANDMARKS.stomionLower);

  expect(isInsidePatch(mesh, lips, { x, y: y - 8 })).toBe(false);
  expect(isInsidePatch(mesh, lips, { x, y: y + 8 })).toBe(true);
});

test('an isolated vertex is drawn as a disc in every band', () => {
  const bands = buildPatchBands(createProjectedMesh(), [createManualItem('single', 'lift', [601])]);
  expect(bands).toEqual(Array(3).fill(expect.stringMatching(/^M \d+ \d+a[^M]+Z$/)));
});

test('any vertex set gives closed paths of finite numbers', () => {
  const mesh = createProjectedMesh({ yawDegrees: 20 });
  const vertexIdSets = fc.subarray([...Array(VERTEX_COUNT).keys()], { minLength: 1 });
  fc.assert(
    fc.property(vertexIdSets, vertexIds => {
      for (const band of buildPatchBands(mesh, [createManualItem('random', 'lift', vertexIds)])) {
        expect(band).toMatch(/^(M[-\d QTa]+Z)*$/);
      }
    }),
    { seed: 11, numRuns: 60 },
  );
});

test('groupPatches draws mint first, then automatic, manual and selected items', () => {
  const guidance = computeGuidance(createReplayVertices(), [createManualItem('painted')]);
  const groups = groupPatches(guidance, [guidance[0].id]);

  expect(groups[0].colour).toBe('mint');
  expect(groups.at(-2)).toMatchObject({ emphasis: 'dimmed', items: [{ id: 'painted' }] });
  expect(groups.at(-1)).toMatchObject({ emphasis: 'selected', items: [guidance[0]] });
  expect(groups.flatMap(group => group.items)).toHaveLength(guidance.length);
});

test('the patches of a symmetric face are symmetric', () => {
  const mesh = projectMesh(createFrontalFrame(REFERENCE_VERTICES), PHONE_VIEW);
  for (const item of computeGuidance(REFERENCE_VERTICES)) {
    // The first two points of a spline are its repeated end and a control point.
    const points = parseSubpaths(buildPatchBands(mesh, [item]).at(-1)).flatMap(spline =>
      spline.slice(2),
    );
    const unmatchedPoints = points.filter(
      ({ x, y }) =>
        !points.some(other => Math.hypot(other.x + x - PHONE_VIEW.width, other.y - y) < 1.5),
    );
    expect({ [item.id]: unmatchedPoints }).toEqual({ [item.id]: [] });
  }
});
