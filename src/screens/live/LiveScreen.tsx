import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ReviewStage } from '../../components/review/ReviewStage';
import { SheetHost } from '../../components/sheet/SheetHost';
import { useValueAfterPaint } from '../../hooks/useAfterPaint';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useServices } from '../../hooks/useServices';
import { useWakeLock } from '../../hooks/useWakeLock';
import { useStoreSelector } from '../../store/hooks';
import { CameraProblem, isCameraProblem } from './CameraProblem';
import { LiveChrome } from './LiveChrome';
import { usePaintHandlers } from './paint/usePaintHandlers';
import { useCameraPermission } from './useCameraPermission';
import { hasUsableFace, useFaceTracking } from './useFaceTracking';

export function LiveScreen(): ReactElement {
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
  const paintHandlers = usePaintHandlers();

  const status = permission === 'denied' ? permission : trackingStatus;
  // The panel follows one frame after a new plan's patches, so that it does not delay them.
  const delayedSheet = useValueAfterPaint(activeSheet);
  const shownSheet = activeSheet === 'panel' ? delayedSheet : activeSheet;
  return (
    <SheetHost>
      <ReviewStage
        scope="live"
        label="Camera view with the face mesh"
        frames={frames}
        picture={permission === 'granted' && <CameraView isActive={isActive} />}
        topInset={toolbarSize?.height}
        isInert={isCameraProblem(status)}
        paintHandlers={activeSheet === 'paint' ? paintHandlers : undefined}
      />
      {isCameraProblem(status) ? (
        <CameraProblem
          kind={status}
          onResolve={status === 'denied' ? () => cameraPermission.openSettings() : restartTracker}
        />
      ) : (
        <LiveChrome
          frames={frames}
          activeSheet={shownSheet}
          status={status}
          onToolbarLayout={onToolbarLayout}
        />
      )}
    </SheetHost>
  );
}
