import { Matrix4, Mesh, MeshBasicMaterial, PlaneGeometry, type Raycaster } from 'three';
import type { Guidance } from '../../src/domain/guidance/guidanceSchema';
import { createDrawableTexture } from '../scene/canvasTexture';
import { skipRepeatedCalls } from '../skipRepeatedCalls';
import { getStatusMessage, type StatusMessage } from '../statusMessages';
import type { ViewerSnapshot } from '../viewerModel';
import { computePanelMatrix, findPanelTarget, PANEL_SIZE, type PanelTarget } from './panelLayout';
import { drawMessagePanel, drawPlanPanel } from './panelPainter';

export interface PanelHit {
  /** From the origin of the ray, in metres. */
  distance: number;
  target: PanelTarget | undefined;
}

interface Panel {
  object: Mesh;
  /** Redraws the texture only when the message, the plan or the selection has changed. */
  update(snapshot: ViewerSnapshot): void;
  intersectRay(raycaster: Raycaster): PanelHit | null;
}

const PIXELS_PER_POINT = 2;

/** The plan, or a status message, with the buttons of the immersive view. */
export function createPanel(): Panel {
  const { width, height } = PANEL_SIZE;
  const { texture, redrawCanvas } = createDrawableTexture(PANEL_SIZE, PIXELS_PER_POINT);
  const geometry = new PlaneGeometry(width, -height)
    .translate(width / 2, height / 2, 0)
    .applyMatrix4(new Matrix4().fromArray(computePanelMatrix()));
  const object = new Mesh(geometry, new MeshBasicMaterial({ map: texture, transparent: true }));
  let rowCount = 0;
  const drawPanel = skipRepeatedCalls(
    (message: StatusMessage | null, guidance: Guidance[] = [], selectedIds: string[] = []) => {
      rowCount = guidance.length;
      redrawCanvas(context =>
        message
          ? drawMessagePanel(context, message)
          : drawPlanPanel(context, guidance, selectedIds),
      );
    },
  );
  return {
    object,
    update(snapshot) {
      const { content } = snapshot;
      drawPanel(getStatusMessage(snapshot), content?.guidance, content?.selectedGuidanceIds);
    },
    intersectRay(raycaster) {
      const [hit] = raycaster.intersectObject(object);
      if (!hit?.uv) {
        return null;
      }
      const point = { x: hit.uv.x * width, y: (1 - hit.uv.y) * height };
      return { distance: hit.distance, target: findPanelTarget(point, rowCount) };
    },
  };
}
