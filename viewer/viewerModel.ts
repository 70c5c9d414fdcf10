import type { Matrix4 } from '../src/domain/mesh/meshFrame';
import { createObservable, type Observable } from '../src/domain/observable';
import type { PairingAddress } from '../src/domain/pairing/pairingAddress';
import type { StreamFrame } from '../src/domain/pairing/streamMessages';
import {
  startViewerSession,
  type ViewerSession,
  type ViewerSocket,
  type ViewerSocketHandlers,
  type ViewerState,
} from '../src/domain/pairing/viewerSession';
import { createFaceContent, reuseUnchangedFields, type FaceContent } from './faceContent';
import { getStatusMessage } from './statusMessages';

export interface ViewerSnapshot {
  /** Returns from `streaming` to `connected` while the host has no mesh. */
  status: 'idle' | ViewerState;
  /** Null unless `status` is `streaming`. */
  content: FaceContent | null;
}

export interface ViewerModel extends Observable<ViewerSnapshot> {
  /** `anchorPose` is in head space, and is known only when `target` was scanned. */
  connect(target: PairingAddress & { code: string }, anchorPose?: Matrix4 | null): void;
  /** Returns the `anchorPose` of this session once, and null afterwards. */
  takeAnchorPose(): Matrix4 | null;
  /** Ends an accepted session. In any other status it returns to `idle`. */
  leaveSession(): void;
  /** Selects or deselects an item until the host's plan or selection changes. */
  toggleSelection(itemIndex: number): void;
}

export function createViewerModel(
  openSocket: (url: string, handlers: ViewerSocketHandlers) => ViewerSocket,
): ViewerModel {
  const { getValue, setValue, subscribe } = createObservable<ViewerSnapshot>({
    status: 'idle',
    content: null,
  });
  let session: ViewerSession | undefined;
  let pendingAnchorPose: Matrix4 | null = null;
  let hostContent: FaceContent | null = null;
  let localSelection: string[] | null = null;

  function clearContent(status: ViewerSnapshot['status']): void {
    hostContent = null;
    if (status !== getValue().status) {
      setValue({ status, content: null });
    }
  }

  function publishContent(content: FaceContent): void {
    const selectedGuidanceIds = localSelection ?? content.selectedGuidanceIds;
    setValue({ status: 'streaming', content: { ...content, selectedGuidanceIds } });
  }

  function handleFrame(frame: StreamFrame | null): void {
    if (!frame) {
      clearContent('connected');
      return;
    }
    const previous = hostContent;
    const received = createFaceContent(frame);
    hostContent = previous ? reuseUnchangedFields(previous, received) : received;
    if (
      hostContent.guidance !== previous?.guidance ||
      hostContent.selectedGuidanceIds !== previous.selectedGuidanceIds
    ) {
      localSelection = null;
    }
    if (hostContent !== previous) {
      publishContent(hostContent);
    }
  }

  return {
    getValue,
    subscribe,
    connect(target, anchorPose = null) {
      session?.disconnect();
      pendingAnchorPose = anchorPose;
      session = startViewerSession({
        ...target,
        openSocket,
        onFrame: handleFrame,
        onState(state) {
          if (state !== 'streaming') {
            clearContent(state);
          }
        },
      });
    },
    takeAnchorPose() {
      const anchorPose = pendingAnchorPose;
      pendingAnchorPose = null;
      return anchorPose;
    },
    leaveSession() {
      const snapshot = getValue();
      session?.disconnect();
      if (snapshot.status === 'connecting' || getStatusMessage(snapshot)?.isFinal) {
        clearContent('idle');
      }
    },
    toggleSelection(itemIndex) {
      const item = hostContent?.guidance[itemIndex];
      if (hostContent && item) {
        const selectedIds = localSelection ?? hostContent.selectedGuidanceIds;
        localSelection = selectedIds.includes(item.id) ? [] : [item.id];
        publishContent(hostContent);
      }
    },
  };
}
