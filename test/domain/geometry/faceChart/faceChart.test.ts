import {
  computeChartTransform,
  createChartSpace,
} from '../../../../src/domain/geometry/faceChart/chartSpace';
import { getFaceChart, getShineSpots } from '../../../../src/domain/geometry/faceChart/faceChart';
import { createFrontalFrame } from '../../../../src/domain/geometry/frontalFrame';
import { getVertexPoint, projectMesh } from '../../../../src/domain/geometry/projectedMesh';
import { createPrincipleGuidance } from '../../../../src/domain/guidance/principleGuidance';
import { REFERENCE_VERTICES } from '../../../../src/domain/mesh/referenceFace';
import { LANDMARKS } from '../../../../src/domain/mesh/topology';
import { createReplayVertices, REPLAY_FACE_IDS } from '../../../support/meshFixtures';

const listMarks = (vertices: Float32Array, headwear: 'hair' | 'headband' = 'hair') =>
  getFaceChart(vertices, headwear).groups.flatMap(group => group.marks);

test('getFaceChart builds one chart for each mesh and headwear', () => {
  const chart = getFaceChart(REFERENCE_VERTICES, 'hair');
  expect(getFaceChart(REFERENCE_VERTICES, 'headband')).not.toEqual(chart);
  expect(getFaceChart(REFERENCE_VERTICES, 'hair')).toBe(chart);
});

describe.each(REPLAY_FACE_IDS)('the chart of %s', faceId => {
  const vertices = createReplayVertices(faceId);

  test.each(['hair', 'headband'] as const)('has under 100 finite marks with %s', headwear => {
    const marks = listMarks(vertices, headwear);
    expect(marks.length).toBeLessThan(100);
    expect(JSON.stringify(marks)).not.toMatch(/NaN|Infinity|null|undefined/);
  });

  test('places artwork within 1 mm of the landmark that it was drawn on', () => {
    const space = createChartSpace(vertices);
    const referenceSpace = createChartSpace(REFERENCE_VERTICES);
    for (const vertexId of [LANDMARKS.alareLeft, LANDMARKS.cheilionRight, LANDMARKS.pronasale]) {
      const [x, y] = space.warpCurve(referenceSpace.getPosition(vertexId));
      const [expectedX, expectedY] = space.getPosition(vertexId);
      expect(Math.hypot(x - expectedX, y - expectedY)).toBeLessThan(1);
    }
  });
});

test('getFaceChart draws teeth only in an open mouth', () => {
  const countEnamelMarks = (vertices: Float32Array) =>
    listMarks(vertices).filter(mark => mark.paint === 'enamel').length;
  const openVertices = REFERENCE_VERTICES.slice();
  openVertices[LANDMARKS.stomionLower * 3 + 1] -= 0.008;
  expect(countEnamelMarks(openVertices)).toBe(countEnamelMarks(REFERENCE_VERTICES) + 1);
});

test('getShineSpots leaves out only the shine under a matte item', () => {
  const chart = getFaceChart(REFERENCE_VERTICES, 'hair');
  const [forehead, noseTip] = createPrincipleGuidance('mattify');
  expect(getShineSpots(chart, [{ ...forehead, effect: 'advance' }])).toHaveLength(3);
  expect(getShineSpots(chart, [forehead])).toEqual(chart.shines[1].spots);
  expect(getShineSpots(chart, [forehead, noseTip])).toEqual([]);
});

test.each([false, true])('computeChartTransform matches the mesh when mirror is %s', mirror => {
  const viewport = { scale: 3, translateX: 40, translateY: -25 };
  const mesh = projectMesh(createFrontalFrame(REFERENCE_VERTICES), {
    width: 390,
    height: 600,
    mirror,
    viewport,
  });
  const [a, b, c, d, e, f] = computeChartTransform(mesh.matrix);
  const [x, y] = createChartSpace(REFERENCE_VERTICES).getPosition(LANDMARKS.cheilionLeft);
  const expectedPoint = getVertexPoint(mesh, LANDMARKS.cheilionLeft);
  expect(a * x + c * y + e).toBeCloseTo(expectedPoint.x);
  expect(b * x + d * y + f).toBeCloseTo(expectedPoint.y);
});
