import { useIsFocused } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { ReviewStage } from '../../components/review/ReviewStage';
import { SheetHost } from '../../components/sheet/SheetHost';
import { StageToolbar } from '../../components/stage/StageToolbar';
import { StreamingIndicator } from '../../components/StreamingIndicator';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useServices } from '../../hooks/useServices';
import { useWakeLock } from '../../hooks/useWakeLock';
import { useStoreDispatch, useStoreSelector } from '../../store/hooks';
import { closeSheet } from '../../store/slices/liveSlice';
import { CameraProblem, isCameraProblem } from './CameraProblem';
import { ConcordanceSheet } from './concordance/ConcordanceSheet';
import { DraftPanel } from './DraftPanel';
import { LiveControls } from './LiveControls';
import { LiveHint } from './LiveHint';
import { LiveToolbar } from './LiveToolbar';
import { OverlaySheet } from './overlay/OverlaySheet';
import { PaintSheet } from './paint/PaintSheet';
import { PaintToolbar } from './paint/PaintToolbar';
import { usePaintHandlers } from './paint/usePaintHandlers';
import { useCameraPermission } from './useCameraPermission';
import { hasUsableFace, useFaceTracking } from './useFaceTracking';

export function LiveScreen(): ReactElement {
  const dispatch = useStoreDispatch();
  const { CameraView, cameraPermission } = useServices();
  const activeSheet = useStoreSelector(state => state.live.activeSheet);
  const isInBackground = useStoreSelector(state => state.shell.isInBackground);
  const isActive = useIsFocused() && !isInBackground;
  const permission = useCameraPermission();
  const {
    status: trackingStatus,
    frames,
    restartTracker,
  } = useFaceTracking(isActive && permission === 'granted');
  useWakeLock(isActive && hasUsableFace(trackingStatus));
  const [toolbarSize, onToolbarLayout] = useLayoutSize();
  const [controlsSize, onControlsLayout] = useLayoutSize();
  const paintHandlers = usePaintHandlers();
  const onClose = useCallback(() => dispatch(closeSheet()), [dispatch]);

  const status = permission === 'denied' ? permission : trackingStatus;
  const isPainting = activeSheet === 'paint';
  return (
    <SheetHost>
      <ReviewStage
        scope="live"
        label="Camera view with the face mesh"
        frames={frames}
        picture={permission === 'granted' && <CameraView isActive={isActive} />}
        topInset={toolbarSize?.height}
        isInert={isCameraProblem(status)}
        paintHandlers={isPainting ? paintHandlers : undefined}
      />
      {isCameraProblem(status) ? (
        <CameraProblem
          kind={status}
          onResolve={status === 'denied' ? () => cameraPermission.openSettings() : restartTracker}
        />
      ) : (
        <>
          <StageToolbar onLayout={onToolbarLayout}>
            {isPainting ? <PaintToolbar /> : <LiveToolbar status={status} />}
            <StreamingIndicator />
          </StageToolbar>
          <LiveHint status={status} frames={frames} bottomInset={controlsSize?.height} />
          {activeSheet === null && <LiveControls status={status} onLayout={onControlsLayout} />}
          {activeSheet === 'panel' && <DraftPanel status={status} onClose={onClose} />}
          {activeSheet === 'paint' && <PaintSheet onClose={onClose} />}
          {activeSheet === 'overlay' && <OverlaySheet onClose={onClose} />}
          {activeSheet === 'concordance' && <ConcordanceSheet frames={frames} onClose={onClose} />}
        </>
      )}
    </SheetHost>
  );
}
