import { memo, useCallback, type ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import { StageToolbar } from '../../components/stage/StageToolbar';
import { StreamingIndicator } from '../../components/StreamingIndicator';
import type { TrackedFrame } from '../../domain/mesh/meshFrame';
import type { Observable } from '../../domain/observable';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import type { TrackerFault } from '../../services/tracking/faceTracker';
import { useStoreDispatch } from '../../store/hooks';
import { closeSheet, type LiveSheetName } from '../../store/slices/liveSlice';
import { ConcordanceSheet } from './concordance/ConcordanceSheet';
import { DraftPanel } from './DraftPanel';
import { LiveControls } from './LiveControls';
import { LiveHint } from './LiveHint';
import { LiveToolbar } from './LiveToolbar';
import { OverlaySheet } from './overlay/OverlaySheet';
import { PaintSheet } from './paint/PaintSheet';
import { PaintToolbar } from './paint/PaintToolbar';
import type { LiveStatus } from './useFaceTracking';

interface LiveChromeProps {
  status: Exclude<LiveStatus, TrackerFault>;
  frames: Observable<TrackedFrame | null>;
  activeSheet: LiveSheetName | null;
  onToolbarLayout: ViewProps['onLayout'];
}

/** Everything over Live View's picture: the toolbar, the hint, and the controls or one sheet. */
export const LiveChrome = memo(
  ({ status, frames, activeSheet, onToolbarLayout }: LiveChromeProps): ReactElement => {
    const dispatch = useStoreDispatch();
    const [controlsSize, onControlsLayout] = useLayoutSize();
    const onClose = useCallback(() => dispatch(closeSheet()), [dispatch]);
    return (
      <>
        <StageToolbar onLayout={onToolbarLayout}>
          {activeSheet === 'paint' ? (
            <PaintToolbar />
          ) : (
            <LiveToolbar status={status} isSheetOpen={activeSheet !== null} />
          )}
          <StreamingIndicator />
        </StageToolbar>
        <LiveHint status={status} frames={frames} bottomInset={controlsSize?.height} />
        {activeSheet === null && <LiveControls status={status} onLayout={onControlsLayout} />}
        {activeSheet === 'panel' && <DraftPanel status={status} onClose={onClose} />}
        {activeSheet === 'paint' && <PaintSheet onClose={onClose} />}
        {activeSheet === 'overlay' && <OverlaySheet onClose={onClose} />}
        {activeSheet === 'concordance' && <ConcordanceSheet frames={frames} onClose={onClose} />}
      </>
    );
  },
);
