import { useEffect, useMemo, useState } from 'react';
import type { TrackedFrame } from '../../domain/mesh/meshFrame';
import { decodeMeshSnapshot } from '../../domain/mesh/meshSnapshot';
import { createObservable, type Observable } from '../../domain/observable';
import { useServices } from '../../hooks/useServices';
import type { TrackerStatus } from '../../services/tracking/faceTracker';
import { useStoreSelector } from '../../store/hooks';

export type LiveStatus = TrackerStatus | 'frozen';

interface FaceTracking {
  status: LiveStatus;
  /** The frozen frame, or else the newest live one. Live frames never re-render the caller. */
  frames: Observable<TrackedFrame | null>;
  restartTracker: () => void;
}

export function hasUsableFace(status: LiveStatus): boolean {
  return status === 'tracking' || status === 'lowLight' || status === 'frozen';
}

/** Runs the tracker while `isEnabled` is true. */
export function useFaceTracking(isEnabled: boolean): FaceTracking {
  const { faceTracker } = useServices();
  const frozenFace = useStoreSelector(state => state.live.frozenFace);
  const [trackerStatus, setTrackerStatus] = useState<TrackerStatus>('starting');
  const [liveFrames] = useState(() => createObservable<TrackedFrame | null>(null));

  useEffect(() => {
    if (!isEnabled) {
      return;
    }
    const subscriptions = [
      faceTracker.onFrame((frame, projection) => liveFrames.setValue({ frame, projection })),
      faceTracker.onStatus(status => {
        setTrackerStatus(status);
        if (!hasUsableFace(status)) {
          liveFrames.setValue(null);
        }
      }),
    ];
    faceTracker.start();
    return () => {
      faceTracker.stop();
      subscriptions.forEach(unsubscribe => unsubscribe());
    };
  }, [faceTracker, liveFrames, isEnabled]);

  const frozenFrames = useMemo(
    () =>
      frozenFace &&
      createObservable<TrackedFrame | null>({
        frame: decodeMeshSnapshot(frozenFace.meshSnapshot),
        projection: frozenFace.projection,
      }),
    [frozenFace],
  );

  return {
    status: frozenFace ? 'frozen' : trackerStatus,
    frames: frozenFrames ?? liveFrames,
    restartTracker() {
      faceTracker.stop();
      faceTracker.start();
    },
  };
}
