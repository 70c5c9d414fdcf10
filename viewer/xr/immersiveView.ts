import {
  Group,
  Matrix4,
  PerspectiveCamera,
  Raycaster,
  Scene,
  Vector3,
  type WebGLRenderer,
} from 'three';
import type { FaceModel } from '../scene/faceModel';
import type { Viewpoint } from '../scene/layoutView';
import type { ViewerModel } from '../viewerModel';
import { createBackdrop } from './backdrop';
import { createPanel } from './panel';
import { computePlacement } from './placement';
import { createPointer, type PointerState } from './pointer';

export interface ImmersiveView {
  /** Needs a user gesture. Rejects when the browser refuses the session. */
  enterImmersiveView(mode: XRSessionMode): Promise<void>;
}

/** The face is enlarged so that its detail suits a headset's resolution at arm's length. */
const FACE_SCALE = 1.6;
/** One point spans 1/900 radian, which is about 1.5 pixels of a current headset. */
const LAYOUT_LENS = { target: new Vector3(), focalLength: 900, size: 1400 };
/** Labels are laid out again after the head moves by this fraction of its distance. */
const LAYOUT_TOLERANCE = 0.06;

export function createImmersiveView(
  renderer: WebGLRenderer,
  face: FaceModel,
  model: ViewerModel,
): ImmersiveView {
  const { xr } = renderer;
  const camera = new PerspectiveCamera(70, 1, 0.05, 20);
  const backdrop = createBackdrop();
  const panel = createPanel();
  const pointers = [createPointer(), createPointer()];
  const faceGroup = new Group();
  faceGroup.scale.setScalar(FACE_SCALE);
  const placedGroup = new Group().add(backdrop, faceGroup, panel.object);
  placedGroup.matrixAutoUpdate = false;
  const scene = new Scene().add(placedGroup, ...pointers.map(pointer => pointer.object));
  let isPlaced = false;
  let viewpoint: Viewpoint = { ...LAYOUT_LENS, eye: new Vector3() };

  function resetPlacement(): void {
    isPlaced = false;
  }

  function getPointerState(frame: XRFrame, source: XRInputSource): PointerState | undefined {
    const pose = frame.getPose(source.targetRaySpace, xr.getReferenceSpace()!);
    if (!pose) {
      return undefined;
    }
    const raycaster = new Raycaster();
    const ray = raycaster.ray.applyMatrix4(new Matrix4().fromArray(pose.transform.matrix));
    const isRayVisible = source.targetRayMode === 'tracked-pointer';
    return { ray, hit: panel.intersectRay(raycaster), isRayVisible };
  }

  function handleSelect({ frame, inputSource }: XRInputSourceEvent): void {
    const target = getPointerState(frame, inputSource)?.hit?.target;
    if (target === 'recentre') {
      resetPlacement();
    } else if (target === 'action') {
      model.leaveSession();
      frame.session.end();
    } else if (target !== undefined) {
      model.toggleSelection(target);
    }
  }

  function renderFrame(_time: number, frame?: XRFrame): void {
    const head = frame?.getViewerPose(xr.getReferenceSpace()!)?.transform;
    if (!frame || !head) {
      return;
    }
    if (!isPlaced) {
      placedGroup.matrix.fromArray(computePlacement([...head.matrix], model.takeAnchorPose()));
      placedGroup.updateMatrixWorld(true);
      isPlaced = true;
    }
    const eye = faceGroup.worldToLocal(new Vector3().copy(head.position));
    if (eye.distanceTo(viewpoint.eye) > eye.length() * LAYOUT_TOLERANCE) {
      viewpoint = { ...LAYOUT_LENS, eye };
    }
    const snapshot = model.getValue();
    face.update(snapshot.content, viewpoint);
    panel.update(snapshot);
    const pointerStates = [...frame.session.inputSources].flatMap(
      source => getPointerState(frame, source) ?? [],
    );
    pointers.forEach((pointer, index) => pointer.update(pointerStates.at(-1 - index)));
    renderer.render(scene, camera);
  }

  xr.enabled = true;
  xr.setReferenceSpaceType('local');
  // Foveation would blur the panel, which is off-centre.
  xr.setFoveation(0);
  xr.addEventListener('sessionend', () => renderer.setAnimationLoop(null));

  return {
    async enterImmersiveView(mode) {
      const session = await navigator.xr!.requestSession(mode, {
        optionalFeatures: ['hand-tracking'],
      });
      renderer.setAnimationLoop(renderFrame);
      try {
        await xr.setSession(session);
      } catch (error) {
        await session.end();
        throw error;
      }
      backdrop.visible = mode === 'immersive-vr';
      faceGroup.add(face.object);
      resetPlacement();
      session.addEventListener('select', handleSelect);
      // The headset's own recentre gesture moves the origin of the reference space.
      xr.getReferenceSpace()!.addEventListener('reset', resetPlacement);
    },
  };
}
