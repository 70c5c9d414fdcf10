import { vec2, vec3 } from 'gl-matrix';
import { findOverlay, OVERLAYS } from '../../../../src/domain/geometry/overlay/overlays';
import { computeOverlayShapes } from '../../../../src/domain/geometry/overlay/overlayShapes';
import { getRatioSegments, RATIO_TARGETS } from '../../../../src/domain/measurement/ratios';
import { getVertex, measureDistance } from '../../../../src/domain/mesh/meshFrame';
import { REFERENCE_VERTICES } from '../../../../src/domain/mesh/referenceFace';
import { LANDMARKS, VERTEX_COUNT } from '../../../../src/domain/mesh/topology';
import { DEFAULT_SETTINGS } from '../../../../src/domain/settings/settings';
import { createReplayVertices, getRatioDef } from '../../../support/meshFixtures';

const PHI = (1 + Math.sqrt(5)) / 2;
const FACE_WIDTH = measureDistance(REFERENCE_VERTICES, LANDMARKS.zygionLeft, LANDMARKS.zygionRight);

/** Returns the frontal `[x, y]` positions of a mask line's `Left` half on the reference face. */
function getMaskLine(lineName) {
  const { points, strokes } = findOverlay('goldenMask');
  const line = strokes.flatMap(({ lines }) => lines).find(({ name }) => name === lineName);
  return line.pointIndices.map(index => {
    const [vertexId, ...offset] = points[index];
    return vec2.scaleAndAdd([], getVertex(REFERENCE_VERTICES, vertexId), offset, FACE_WIDTH);
  });
}

const getEdges = polylines =>
  polylines.flatMap(polyline => polyline.slice(1).map((end, index) => [polyline[index], end]));

test.each(OVERLAYS)('$id anchors to valid vertices and uses exactly its points', overlay => {
  const usedIndices = [
    ...overlay.strokes.flatMap(({ dotIndices }) => dotIndices),
    ...[...overlay.strokes.flatMap(({ lines }) => lines), ...overlay.labels]
      .flatMap(({ pointIndices, alignX, alignY }) => [...pointIndices, alignX, alignY])
      .filter(index => index !== undefined),
  ];
  expect(new Set(usedIndices)).toEqual(new Set(overlay.points.keys()));
  expect(overlay.points.filter(([id]) => !(id >= 0 && id < VERTEX_COUNT))).toEqual([]);
});

describe('the golden-ratio mask on the reference face', () => {
  test.each(['forehead pentagon', 'inner forehead pentagon', 'chin pentagon'])(
    'has a regular %s',
    lineName => {
      const [base, side, apex] = getMaskLine(lineName);
      const baseLength = base[0] * 2;
      expect(vec2.distance(base, side) / baseLength).toBeCloseTo(1, 1);
      expect(vec2.distance(side, apex) / baseLength).toBeCloseTo(1, 1);
      expect(side[0] / base[0]).toBeCloseTo(PHI, 1);
    },
  );

  test('divides the golden triangle and the cheek line at φ', () => {
    const [glabella, noseWing, mouthCorner] = getMaskLine('golden triangle');
    const [brow, , cheek, jaw] = getMaskLine('cheek line');
    expect(vec2.distance(glabella, noseWing) / vec2.distance(noseWing, mouthCorner)).toBeCloseTo(
      PHI,
      1,
    );
    expect(vec2.distance(brow, cheek) / vec2.distance(cheek, jaw)).toBeCloseTo(PHI, 1);
  });
});

describe('on a replay face', () => {
  const vertices = createReplayVertices('face2');
  const getLandmark = name => getVertex(vertices, LANDMARKS[name]);

  test('Blue Guide has straight lines through the eye corners, brows, nose and lips', () => {
    const polylines = computeOverlayShapes(vertices, 'blueGuide').strokes.flatMap(
      stroke => stroke.polylines,
    );
    const getConstantCoordinates = axis =>
      polylines
        .filter(polyline =>
          polyline.every(position => Math.abs(position[axis] - polyline[0][axis]) < 1e-9),
        )
        .map(polyline => polyline[0][axis]);
    const matchLandmarks = (axis, names) =>
      expect.arrayContaining(names.map(name => expect.closeTo(getLandmark(name)[axis], 2.5)));
    expect(getConstantCoordinates(0)).toHaveLength(7);
    expect(getConstantCoordinates(0)).toEqual(
      matchLandmarks(0, ['nasion', 'endocanthionLeft', 'exocanthionRight', 'meshWidestLeft']),
    );
    expect(getConstantCoordinates(1)).toHaveLength(4);
    expect(getConstantCoordinates(1)).toEqual(
      matchLandmarks(1, ['browInnerLeft', 'exocanthionLeft', 'subnasale', 'cheilionLeft']),
    );
  });

  test('Dodeca has 30 equal edges on one sphere, fainter with depth', () => {
    const edgeStrokes = computeOverlayShapes(vertices, 'dodeca').strokes.slice(0, -1);
    const edges = getEdges(edgeStrokes.flatMap(({ polylines }) => polylines));
    const corners = [...new Set(edges.flat())];
    const centre = corners.reduce(
      (sum, corner) => vec3.scaleAndAdd(sum, sum, corner, 1 / 20),
      [0, 0, 0],
    );
    const edgeLength = vec3.distance(...edges[0]);
    expect(edges.map(edge => vec3.distance(...edge))).toEqual(
      Array(30).fill(expect.closeTo(edgeLength, 3)),
    );
    expect(corners.map(corner => vec3.distance(corner, centre))).toEqual(
      Array(20).fill(expect.closeTo((edgeLength * Math.sqrt(3) * PHI) / 2, 3)),
    );
    const [farStroke, , nearStroke] = edgeStrokes;
    expect(farStroke.polylines.flat().every(([, , z]) => z < centre[2])).toBe(true);
    expect(farStroke.opacity).toBeLessThan(nearStroke.opacity);
  });

  test('the thirds curve above the mesh is the only dashed one', () => {
    const { strokes } = computeOverlayShapes(vertices, 'facialThirds');
    const dashedLines = strokes
      .filter(({ isDashed }) => isDashed)
      .flatMap(({ polylines }) => polylines);
    expect(dashedLines).toHaveLength(1);
    expect(Math.max(...dashedLines[0].map(([, y]) => y))).toBeGreaterThan(
      getLandmark('meshTop')[1],
    );
  });

  test.each(DEFAULT_SETTINGS.selectedRatioIds)(
    'φ relation lines draw and label the segments of %s',
    ratioId => {
      const ratioDef = getRatioDef(ratioId);
      const { strokes, labels } = computeOverlayShapes(vertices, 'phiLines');
      const [numerator, denominator] = getRatioSegments(ratioDef).map(segment =>
        strokes.find(({ polylines }) =>
          getEdges(polylines).some(
            edge => Math.abs(vec3.distance(...edge) - measureDistance(vertices, ...segment)) < 1e-6,
          ),
        ),
      );
      expect(numerator.isDashed).toBe(false);
      expect(denominator).toMatchObject({ isDashed: true, colour: numerator.colour });
      expect(labels.map(({ text }) => text)).toContainEqual(
        expect.stringMatching(
          `^${ratioDef.label.split(' ')[0]}.* ${RATIO_TARGETS[ratioDef.target].symbol}$`,
        ),
      );
    },
  );
});
