import { MathUtils, PerspectiveCamera, Scene, type WebGLRenderer } from 'three';
import { OrbitControls } from 'three/addons/controls/OrbitControls.js';
import type { FaceContent } from '../faceContent';
import { skipRepeatedCalls } from '../skipRepeatedCalls';
import type { FaceModel } from './faceModel';

interface OrbitView {
  /** Renders once, in the next animation frame. */
  requestRender(): void;
  resetCamera(): void;
}

const CAMERA_DISTANCE_METRES = 0.6;
/** The area around the face that fills the window before any zoom, in metres. */
const FRAMED_SIZE = { width: 0.21, height: 0.235 };
const MAX_ZOOM = 4;
const KEY_ROTATION = Math.PI / 18;
const KEY_ZOOM = 0.8;

/** Shows `face` in the window, on demand. `container` gives the size and takes the input. */
export function createOrbitView(
  renderer: WebGLRenderer,
  container: HTMLElement,
  face: FaceModel,
  getContent: () => FaceContent | null,
): OrbitView {
  const scene = new Scene();
  const camera = new PerspectiveCamera(30, 1, 0.02, 5);
  camera.position.z = CAMERA_DISTANCE_METRES;
  const controls = Object.assign(new OrbitControls(camera, container), {
    minDistance: CAMERA_DISTANCE_METRES / MAX_ZOOM,
    maxDistance: CAMERA_DISTANCE_METRES * 1.25,
    maxTargetRadius: 0.08,
    minAzimuthAngle: -Math.PI * 0.42,
    maxAzimuthAngle: Math.PI * 0.42,
    minPolarAngle: Math.PI * 0.25,
    maxPolarAngle: Math.PI * 0.75,
    rotateSpeed: 0.4,
  });
  let isRenderPending = false;

  const resizeView = skipRepeatedCalls((width: number, height: number, pixelRatio: number) => {
    camera.aspect = width / height;
    const framedHeight = Math.max(FRAMED_SIZE.height, FRAMED_SIZE.width / camera.aspect);
    camera.fov = MathUtils.radToDeg(2 * Math.atan(framedHeight / 2 / CAMERA_DISTANCE_METRES));
    camera.updateProjectionMatrix();
    renderer.setDrawingBufferSize(width, height, pixelRatio);
  });

  function renderView(): void {
    isRenderPending = false;
    const { clientWidth: width, clientHeight: height } = container;
    if (renderer.xr.getSession() || width === 0 || height === 0) {
      return;
    }
    resizeView(width, height, Math.min(devicePixelRatio, 2));
    face.update(getContent(), {
      eye: camera.position,
      target: controls.target,
      focalLength: height / 2 / Math.tan(MathUtils.degToRad(camera.fov) / 2),
      size: Math.max(width, height),
    });
    // An immersive session moves the face to a scene of its own.
    scene.add(face.object);
    renderer.render(scene, camera);
  }

  function requestRender(): void {
    if (!isRenderPending) {
      isRenderPending = true;
      requestAnimationFrame(renderView);
    }
  }

  const keyActions: Partial<Record<string, () => void>> = {
    ArrowLeft: () => controls.rotateLeft(-KEY_ROTATION),
    ArrowRight: () => controls.rotateLeft(KEY_ROTATION),
    ArrowUp: () => controls.rotateUp(-KEY_ROTATION),
    ArrowDown: () => controls.rotateUp(KEY_ROTATION),
    '+': () => controls.dollyIn(KEY_ZOOM),
    '=': () => controls.dollyIn(KEY_ZOOM),
    '-': () => controls.dollyOut(KEY_ZOOM),
  };
  container.addEventListener('keydown', event => {
    const runAction = keyActions[event.key];
    if (runAction && !event.ctrlKey && !event.metaKey && !event.altKey) {
      event.preventDefault();
      runAction();
    }
  });
  controls.addEventListener('change', requestRender);
  renderer.xr.addEventListener('sessionend', requestRender);
  renderer.domElement.addEventListener('webglcontextrestored', requestRender);
  new ResizeObserver(requestRender).observe(container);

  return { requestRender, resetCamera: () => controls.reset() };
}
