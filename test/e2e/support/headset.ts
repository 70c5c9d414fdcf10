import { readFileSync } from 'node:fs';
import { mat4, quat, vec3 } from 'gl-matrix';
import { computePanelMatrix, getTargetBounds } from '../../../viewer/xr/panelLayout';
import { computePlacement } from '../../../viewer/xr/placement';

/** The default head pose of iwer. */
const HEAD_POSE = mat4.fromTranslation([], [0, 1.6, 0]);
const HAND_POSITION = [0.15, 1.35, -0.2];
/** Stands for the room in AR, and hides the page, as a headset does. */
const PASSTHROUGH_COLOUR = '#5C6063';

/** Emulates a Quest 3 that supports `sessionModes`, as `window.xrDevice`. */
export async function installHeadset(page, sessionModes) {
  const runtimeSource = readFileSync(require.resolve('iwer/build/iwer.min.js'), 'utf8');
  await page.addInitScript(`${runtimeSource};
    window.xrDevice = new IWER.XRDevice(
      { ...IWER.metaQuest3, supportedSessionModes: ${JSON.stringify(sessionModes)} },
      { fovy: 1.4 },
    );
    xrDevice.canvasContainer.style.background = '${PASSTHROUGH_COLOUR}';
    xrDevice.installRuntime({ forceInstall: true });`);
}

/**
 * Points at `target` on the panel and selects it with `inputMode`, `controller` or `hand`. The ray
 * hits only if the scene is placed at `anchorPose`, or recentred when that is null.
 */
export function selectPanelTarget(page, inputMode, target, anchorPose = null) {
  const { x, y, width, height } = getTargetBounds(target);
  const matrix = mat4.multiply([], computePlacement(HEAD_POSE, anchorPose), computePanelMatrix());
  const position = vec3.transformMat4([], [x + width / 2, y + height / 2, 0], matrix);
  const direction = vec3.normalize([], vec3.subtract([], position, HAND_POSITION));
  return page.evaluate(
    async options => {
      const device = window.xrDevice;
      const isHand = options.inputMode === 'hand';
      const input = (isHand ? device.hands : device.controllers).right;
      device.primaryInputMode = options.inputMode;
      input.position.set(...options.position);
      input.quaternion.set(...options.rotation);
      for (const value of [0, 1, 0]) {
        if (isHand) {
          input.updatePinchValue(value);
        } else {
          input.updateButtonValue('trigger', value);
        }
        await new Promise(requestAnimationFrame);
        await new Promise(requestAnimationFrame);
      }
    },
    { inputMode, position: HAND_POSITION, rotation: quat.rotationTo([], [0, 0, -1], direction) },
  );
}
