import { Group } from 'three';
import { colours, fonts } from '../../src/config/theme';
import { thinLabels, type VertexLabel } from '../../src/domain/geometry/labelThinning';
import { getVertexPoint } from '../../src/domain/geometry/projectedMesh';
import { getVertex } from '../../src/domain/mesh/meshFrame';
import { VERTEX_COUNT } from '../../src/domain/mesh/topology';
import { skipRepeatedCalls } from '../skipRepeatedCalls';
import type { Annotation } from './layoutView';
import { createSpriteBatch } from './spriteBatch';

const LABEL_OPTIONS = { fontSize: 10, selectedVertexIds: [], showAll: true };
const HALO_WIDTH = 2.4;
const MARKER_RADIUS = 1;

function drawVertexId(context: CanvasRenderingContext2D, vertexId: number): void {
  context.font = `${LABEL_OPTIONS.fontSize}px ${fonts.semiBold}`;
  context.strokeStyle = colours.halo;
  context.lineWidth = HALO_WIDTH;
  context.strokeText(String(vertexId), 0, 0.5);
  context.fillStyle = colours.line;
  context.fillText(String(vertexId), 0, 0.5);
}

function drawMarker(context: CanvasRenderingContext2D, radius: number): void {
  context.arc(0, 0, radius, 0, 2 * Math.PI);
  context.fillStyle = colours.line;
  context.fill();
}

/** As many vertex IDs as fit without overlap, each beside a dot. More appear from closer by. */
export function createVertexIds(): Annotation {
  const markers = createSpriteBatch({
    cell: { width: 4, height: 4 },
    cellCount: 1,
    spriteCapacity: VERTEX_COUNT,
  });
  const numbers = createSpriteBatch({ cell: { width: 32, height: 12 }, cellCount: VERTEX_COUNT });
  const drawAtlasesOnce = skipRepeatedCalls(() => {
    markers.drawCells([MARKER_RADIUS], drawMarker);
    numbers.drawCells([...Array(VERTEX_COUNT).keys()], drawVertexId);
  });
  let labels: VertexLabel[] = [];
  return {
    object: new Group().add(markers.object, numbers.object),
    update(view, { showIds }) {
      if (showIds) {
        drawAtlasesOnce();
      }
      labels = showIds ? thinLabels(view.mesh, LABEL_OPTIONS, labels) : [];
      const markerSprites = labels.map(({ vertexId }) => ({
        ...getVertexPoint(view.mesh, vertexId),
        cellIndex: 0,
        anchor: getVertex(view.mesh.vertices, vertexId),
      }));
      const numberSprites = labels.map(({ vertexId, offsetX, offsetY }, index) => {
        const { x, y, anchor } = markerSprites[index];
        return { x: x + offsetX, y: y + offsetY, cellIndex: vertexId, anchor };
      });
      markers.placeSprites(view, markerSprites);
      numbers.placeSprites(view, numberSprites);
    },
  };
}
