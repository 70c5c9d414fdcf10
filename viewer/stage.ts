import { WebGLRenderer } from 'three';
import WebGL from 'three/addons/capabilities/WebGL.js';
import { fonts } from '../src/config/theme';
import { createPrincipleGuidance } from '../src/domain/guidance/principleGuidance';
import { sortGuidance } from '../src/domain/guidance/stepOrder';
import { REFERENCE_VERTICES } from '../src/domain/mesh/referenceFace';
import { createFaceContent } from './faceContent';
import { createFaceModel } from './scene/faceModel';
import { createOrbitView } from './scene/orbitView';
import type { ViewerModel } from './viewerModel';
import { createImmersiveView, type ImmersiveView } from './xr/immersiveView';

export interface Stage extends ImmersiveView {
  resetCamera(): void;
}

const EXAMPLE_CONTENT = createFaceContent({
  vertices: REFERENCE_VERTICES,
  guidance: sortGuidance(
    (['advance', 'recede', 'lift', 'warm', 'mattify'] as const)
      .flatMap(effect => createPrincipleGuidance(effect))
      .filter(({ region }) => region !== 'underEye' && region !== 'jaw'),
  ),
  overlayId: null,
  ids: false,
});

/** Draws the face of `model` in `container`, or an example while idle. Null without WebGL 2. */
export async function createStage(
  container: HTMLElement,
  model: ViewerModel,
): Promise<Stage | null> {
  if (!WebGL.isWebGL2Available()) {
    return null;
  }
  // A canvas does not redraw its text when a font arrives.
  await Promise.allSettled(Object.values(fonts).map(name => document.fonts.load(`1em ${name}`)));
  const renderer = new WebGLRenderer({ antialias: true, alpha: true });
  container.append(renderer.domElement);
  const face = createFaceModel();
  const { requestRender, resetCamera } = createOrbitView(renderer, container, face, () => {
    const { status, content } = model.getValue();
    return status === 'idle' ? EXAMPLE_CONTENT : content;
  });
  model.subscribe(({ status }) => {
    if (status === 'connecting' || status === 'idle') {
      resetCamera();
    }
    requestRender();
  });
  return { resetCamera, ...createImmersiveView(renderer, face, model) };
}
