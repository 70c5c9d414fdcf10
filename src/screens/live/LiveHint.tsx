import type { ReactElement } from 'react';
import { StageHint } from '../../components/review/StageHint';
import { getCaptureHint } from '../../domain/measurement/captureHint';
import type { TrackedFrame } from '../../domain/mesh/meshFrame';
import type { Observable } from '../../domain/observable';
import { useObservableSelector } from '../../hooks/useObservable';
import { useStoreSelector } from '../../store/hooks';
import type { LiveStatus } from './useFaceTracking';

interface LiveHintProps {
  status: LiveStatus;
  frames: Observable<TrackedFrame | null>;
  bottomInset: number | undefined;
}

const POSE_HINTS = { faceCamera: 'Face the camera', relaxMouth: 'Relax your mouth' };

const STATUS_HINTS: Partial<Record<LiveStatus, string>> = {
  lost: 'Bring your whole face into view',
  lowLight: 'Turn towards a window or a lamp',
};

/** Advice for a good capture. It never blocks one. */
export function LiveHint({ status, frames, bottomInset }: LiveHintProps): ReactElement {
  // A learner who is applying makeup or trying a lesson turns their head on purpose.
  const isPoseRelevant = useStoreSelector(
    ({ live, review }) =>
      !live.previewEffect &&
      live.activeSheet !== 'paint' &&
      !(live.activeSheet === 'panel' && review.live.panelMode === 'steps'),
  );
  const pose = useObservableSelector(frames, trackedFrame =>
    isPoseRelevant && trackedFrame ? getCaptureHint(trackedFrame.frame) : null,
  );
  return (
    <StageHint
      scope="live"
      captureHint={pose ? POSE_HINTS[pose] : STATUS_HINTS[status]}
      bottomInset={bottomInset}
    />
  );
}
