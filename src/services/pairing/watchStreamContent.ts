import type { MeshFrame } from '../../domain/mesh/meshFrame';
import { decodeMeshSnapshot } from '../../domain/mesh/meshSnapshot';
import type { Observable, Unsubscribe } from '../../domain/observable';
import type { StreamContent } from '../../domain/pairing/viewerStream';
import type { ReviewContent } from '../../domain/plan/reviewContent';
import type { FaceTracker } from '../tracking/faceTracker';

/** Reports `reviewContent` on its own mesh or else on the live one, at once and on each change. */
export function watchStreamContent(
  reviewContent: Observable<ReviewContent | null>,
  faceTracker: FaceTracker,
  listener: (content: StreamContent) => void,
): Unsubscribe {
  let liveFrame: MeshFrame | null = null;

  function reportContent(): void {
    const review = reviewContent.getValue();
    const frame = review?.meshSnapshot ? decodeMeshSnapshot(review.meshSnapshot) : liveFrame;
    listener(
      review &&
        frame && {
          transform: frame.transform,
          vertices: frame.vertices,
          guidance: review.guidance,
          overlayId: review.overlayId,
          ids: review.showIds,
          viewState: review.viewState,
        },
    );
  }

  function setLiveFrame(frame: MeshFrame | null): void {
    liveFrame = frame;
    if (!reviewContent.getValue()?.meshSnapshot) {
      reportContent();
    }
  }

  const subscriptions = [
    reviewContent.subscribe(reportContent),
    faceTracker.onFrame(setLiveFrame),
    faceTracker.onStatus(status => {
      if (status !== 'tracking' && status !== 'lowLight') {
        setLiveFrame(null);
      }
    }),
  ];
  reportContent();
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}
