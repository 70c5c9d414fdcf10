import { BufferAttribute, BufferGeometry, DynamicDrawUsage, Mesh, MeshBasicMaterial } from 'three';
import type { Point, Size } from '../../src/domain/geometry/shapes';
import type { Vector3 } from '../../src/domain/mesh/meshFrame';
import { createDrawableTexture } from './canvasTexture';
import type { LayoutView } from './layoutView';

/** An atlas cell centred on a point of a `LayoutView`, at the depth of `anchor`. */
interface Sprite extends Point {
  cellIndex: number;
  anchor: Vector3;
}

interface SpriteBatchOptions {
  /** In points. */
  cell: Size;
  cellCount: number;
  /** Defaults to `cellCount`. */
  spriteCapacity?: number;
}

interface SpriteBatch {
  object: Mesh<BufferGeometry, MeshBasicMaterial>;
  /** Redraws the atlas, one cell for each of `values`. The origin is the centre of the cell. */
  drawCells<Value>(
    values: readonly Value[],
    drawCell: (context: CanvasRenderingContext2D, value: Value, cellIndex: number) => void,
  ): void;
  placeSprites(view: LayoutView, sprites: readonly Sprite[], scale?: number): void;
}

const PIXELS_PER_POINT = 3;

/** Counter-clockwise from the bottom left, in cells, with +y down. */
const CORNERS = [
  [-0.5, 0.5],
  [0.5, 0.5],
  [0.5, -0.5],
  [-0.5, -0.5],
];

/** Labels that face the viewpoint: one atlas, fixed buffers and one draw call. */
export function createSpriteBatch(options: SpriteBatchOptions): SpriteBatch {
  const { cell, cellCount, spriteCapacity = cellCount } = options;
  const columnCount = Math.ceil(Math.sqrt((cellCount * cell.height) / cell.width));
  const rowCount = Math.ceil(cellCount / columnCount);
  const getCellCentre = (cellIndex: number): Point => ({
    x: (cellIndex % columnCount) + 0.5,
    y: Math.floor(cellIndex / columnCount) + 0.5,
  });
  const atlas = createDrawableTexture(
    { width: columnCount * cell.width, height: rowCount * cell.height },
    PIXELS_PER_POINT,
  );
  const [positions, uvs] = [3, 2].map(itemSize =>
    new BufferAttribute(new Float32Array(spriteCapacity * 4 * itemSize), itemSize).setUsage(
      DynamicDrawUsage,
    ),
  );
  const geometry = new BufferGeometry()
    .setAttribute('position', positions)
    .setAttribute('uv', uvs)
    .setIndex(
      Array.from({ length: spriteCapacity }, (_, index) =>
        [0, 1, 2, 0, 2, 3].map(corner => index * 4 + corner),
      ).flat(),
    );
  const material = new MeshBasicMaterial({
    map: atlas.texture,
    transparent: true,
    depthTest: false,
  });
  const object = new Mesh(geometry, material);
  return {
    object,
    drawCells(values, drawCell) {
      atlas.redrawCanvas(context => {
        context.textAlign = 'center';
        values.forEach((value, cellIndex) => {
          const { x, y } = getCellCentre(cellIndex);
          context.save();
          context.translate(x * cell.width, y * cell.height);
          drawCell(context, value, cellIndex);
          context.restore();
        });
      });
    },
    placeSprites(view, sprites, scale = 1) {
      sprites.forEach(({ x, y, anchor, cellIndex }, spriteIndex) => {
        const centre = getCellCentre(cellIndex);
        CORNERS.forEach(([offsetX, offsetY], cornerIndex) => {
          const index = spriteIndex * 4 + cornerIndex;
          const corner = {
            x: x + offsetX * cell.width * scale,
            y: y + offsetY * cell.height * scale,
          };
          view.unprojectPoint(corner, anchor).toArray(positions.array, index * 3);
          uvs.setXY(index, (centre.x + offsetX) / columnCount, 1 - (centre.y + offsetY) / rowCount);
        });
      });
      positions.needsUpdate = true;
      uvs.needsUpdate = true;
      geometry.setDrawRange(0, sprites.length * 6);
      object.visible = sprites.length > 0;
    },
  };
}
