import { DIGIT_HEIGHT } from '../../../src/domain/geometry/digitPaths';
import { thinLabels } from '../../../src/domain/geometry/labelThinning';
import { UNITS_PER_POINT } from '../../../src/domain/geometry/pathUnits';
import { getVertexPoint } from '../../../src/domain/geometry/projectedMesh';
import { computeBounds } from '../../../src/domain/geometry/shapes';
import { buildLabelPaths, createLabelLayout } from '../../../src/domain/geometry/vertexLabels';
import { findBrushVertices } from '../../../src/domain/mesh/brush';
import { LANDMARKS, VERTEX_COUNT } from '../../../src/domain/mesh/topology';
import { createOrthographicMesh } from '../../support/projectionFixtures';

const OPTIONS = { fontSize: 6, selectedVertexIds: [], showAll: true };

const getVertexIds = labels => labels.map(label => label.vertexId);

function getLabelCentre(mesh, { vertexId, offsetX, offsetY }) {
  const { x, y } = getVertexPoint(mesh, vertexId);
  return { x: x + offsetX, y: y + offsetY };
}

describe('thinLabels', () => {
  test.each([4, 6, 12])('overlaps no labels at %i pt and shows more at each zoom', fontSize => {
    let labels = [];
    for (const scale of [1, 2, 3, 5]) {
      const mesh = createOrthographicMesh({ scale, mirror: true });
      const previousCount = labels.length;
      labels = thinLabels(mesh, { ...OPTIONS, fontSize }, labels);
      const boxes = labels.map(label => ({ ...getLabelCentre(mesh, label), width: label.width }));
      const height = fontSize * DIGIT_HEIGHT;
      const overlappingBoxes = boxes.filter(box =>
        boxes.some(
          other =>
            other !== box &&
            (other.y - box.y) ** 2 < height ** 2 &&
            (other.x - box.x) ** 2 < ((other.width + box.width) / 2) ** 2,
        ),
      );
      expect(overlappingBoxes).toEqual([]);
      expect(labels.length).toBeGreaterThan(previousCount);
    }
  });

  test('labels over 95% of the vertices at 5×', () => {
    const labels = thinLabels(createOrthographicMesh({ scale: 5 }), OPTIONS);
    expect(new Set(getVertexIds(labels)).size).toBeGreaterThan(0.95 * VERTEX_COUNT);
  });

  test('labels no hidden vertex', () => {
    const mesh = createOrthographicMesh({ scale: 5, yawRadians: 0.7 });
    const visibilities = getVertexIds(thinLabels(mesh, OPTIONS)).map(id => mesh.visibility[id]);
    expect(new Set(visibilities)).toEqual(new Set([1]));
  });

  test.each([3, 20])('labels every vertex of a dense selection of radius %i', radius => {
    const selectedVertexIds = findBrushVertices([LANDMARKS.endocanthionLeft], radius);
    const getLabelledIds = showAll =>
      getVertexIds(
        thinLabels(createOrthographicMesh(), { fontSize: 12, selectedVertexIds, showAll }),
      );
    expect(getLabelledIds(false)).toEqual(selectedVertexIds);
    expect(getLabelledIds(true).slice(0, selectedVertexIds.length)).toEqual(selectedVertexIds);
  });
});

describe('createLabelLayout', () => {
  test('keeps the same labels while the face jitters and shifts', () => {
    const layOutLabels = createLabelLayout();
    const expectedLabels = layOutLabels(createOrthographicMesh(), OPTIONS);
    const movedMesh = createOrthographicMesh({ yawRadians: 0.01, scale: 1.01, translateY: 37 });
    expect(layOutLabels(movedMesh, OPTIONS)).toEqual(expectedLabels);
  });

  test('keeps over 95% of the labels when the head turns', () => {
    const layOutLabels = createLabelLayout();
    const [firstIds, secondIds] = [0, 0.08].map(yawRadians =>
      getVertexIds(layOutLabels(createOrthographicMesh({ yawRadians }), OPTIONS)),
    );
    const keptIds = firstIds.filter(vertexId => secondIds.includes(vertexId));
    expect(keptIds.length).toBeGreaterThan(0.95 * firstIds.length);
  });

  test('adds labels on zoom and omits those out of view', () => {
    const layOutLabels = createLabelLayout();
    const [restIds, zoomedIds] = [1, 5].map(scale =>
      getVertexIds(layOutLabels(createOrthographicMesh({ scale }), OPTIONS)),
    );
    expect(zoomedIds.filter(vertexId => !restIds.includes(vertexId)).length).toBeGreaterThan(100);
    expect(restIds).toContain(LANDMARKS.meshTop);
    expect(zoomedIds).not.toContain(LANDMARKS.meshTop);
  });
});

describe('buildLabelPaths', () => {
  function drawLabel(view, fontSize) {
    const mesh = createOrthographicMesh(view);
    const labels = thinLabels(mesh, { fontSize, selectedVertexIds: [1047], showAll: false });
    const { digitPath } = buildLabelPaths(mesh, labels, fontSize);
    return { centre: getLabelCentre(mesh, labels[0]), commands: digitPath.split(/(?=[mlc])/) };
  }

  test('draws the same digits at any zoom, mirrored or not', () => {
    const [, ...expectedCommands] = drawLabel({}, 6).commands;
    const [, ...commands] = drawLabel({ mirror: true, scale: 4 }, 6).commands;
    expect(commands).toEqual(expectedCommands);
  });

  test.each([4, 12])('centres digits of %i pt on their label', fontSize => {
    const { centre, commands } = drawLabel({}, fontSize);
    let point = { x: 0, y: 0 };
    const { left, top, right, bottom } = computeBounds(
      commands.map(command => {
        const [deltaX, deltaY] = command.match(/-?\d+/g).slice(-2);
        point = { x: point.x + deltaX / UNITS_PER_POINT, y: point.y + deltaY / UNITS_PER_POINT };
        return point;
      }),
    );
    expect((left + right) / 2).toBeCloseTo(centre.x, 0);
    expect((top + bottom) / 2).toBeCloseTo(centre.y, 0);
    expect((bottom - top) / fontSize).toBeCloseTo(0.62, 1);
  });
});
