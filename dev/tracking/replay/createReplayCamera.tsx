import { createObservable } from '../../../src/domain/observable';
import type { MeshSample, MeshSource } from '../../../src/services/tracking/meshSource';
import { devOptions } from '../../devOptions';
import type { BrowserCamera } from '../browserCamera';
import { ReplayPicture } from './ReplayPicture';
import { createReplayFrame, REPLAY_FACES, type ReplayFace } from './replayScene';

/** Under reduced motion the face holds still, so a few samples a second are enough. */
const STILL_SAMPLE_INTERVAL_MS = 200;
/** After a freeze the picture keeps moving while a sheet opens. */
const SETTLE_DELAY_MS = 500;

/** Replays the face of the `face` option, in the state that the `tracker` option names. */
export function createReplayCamera(): BrowserCamera {
  const reducedMotionQuery = matchMedia('(prefers-reduced-motion: reduce)');
  const shownFace = createObservable<ReplayFace | null>(null);
  const swayTimeMs = createObservable(0);
  const isMoving = createObservable(false);
  let sampleTimeMs = -Infinity;
  let shownSample: MeshSample | null = null;
  let settleTimeoutId: number | undefined;
  let unsubscribe: (() => void) | undefined;

  const meshSource: MeshSource = {
    start(reportFault) {
      const reportSupport = (): void =>
        reportFault(devOptions.getValue().tracker === 'unsupported' ? 'unsupported' : null);
      sampleTimeMs = -Infinity;
      unsubscribe = devOptions.subscribe(reportSupport);
      reportSupport();
    },
    stop: () => unsubscribe?.(),
    takeSample() {
      const isStill = reducedMotionQuery.matches;
      if (isStill && performance.now() - sampleTimeMs < STILL_SAMPLE_INTERVAL_MS) {
        return null;
      }
      sampleTimeMs = performance.now();
      const options = devOptions.getValue();
      const face = REPLAY_FACES.find(({ id }) => id === options.face)!;
      const timeMs = isStill ? 0 : sampleTimeMs;
      const { frame, projection } = createReplayFrame(face, timeMs);
      const isLost = options.tracker === 'lost';
      shownSample = {
        faces: isLost ? [] : [frame],
        projection,
        isLowLight: options.tracker === 'lowLight',
      };
      isMoving.setValue(!isStill);
      shownFace.setValue(isLost ? null : face);
      swayTimeMs.setValue(timeMs);
      return shownSample;
    },
    async freezePicture() {
      settleTimeoutId = window.setTimeout(() => isMoving.setValue(false), SETTLE_DELAY_MS);
      return shownSample;
    },
    resumePicture() {
      clearTimeout(settleTimeoutId);
      sampleTimeMs = -Infinity;
    },
  };

  return {
    meshSource,
    CameraView: () => (
      <ReplayPicture shownFace={shownFace} swayTimeMs={swayTimeMs} isMoving={isMoving} />
    ),
    getStatus: async () => 'granted',
    requestAccess: async () => 'granted',
  };
}
