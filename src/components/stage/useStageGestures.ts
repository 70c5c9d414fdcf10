import { useRef } from 'react';
import {
  useLongPressGesture,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import type { ProjectedMesh } from '../../domain/geometry/projectedMesh';
import type { Point } from '../../domain/geometry/shapes';
import { DOUBLE_TAP_INTERVAL_MS } from '../DoubleTapGuard';
import type { ZoomControl } from './zoomControl';

type PointHandler = (point: Point, mesh: ProjectedMesh) => void;

/** Points are in the stage's coordinates, like `mesh.points`. */
export interface StageHandlers {
  onTap?: PointHandler;
  /** Reports a press and hold, and its release. */
  onHoldChange?: (isHeld: boolean) => void;
  /** With a stroke handler, one finger draws, two pan and zoom, and a double tap does not zoom. */
  stroke?: {
    onStart: PointHandler;
    onMove: PointHandler;
    /** `isCancelled` is true when a second finger or the system interrupted the stroke. */
    onEnd: (isCancelled: boolean) => void;
  };
}

interface StageGestureOptions extends StageHandlers {
  zoomControl: ZoomControl;
  isZoomed: boolean;
  getMesh: () => ProjectedMesh | null;
}

/** Movement, in points, that turns a tap into a drag. */
const TOUCH_SLOP = 8;
const HOLD_DURATION_MS = 280;
const UNLIMITED_DURATION_MS = 1e6;

export function useStageGestures({
  zoomControl,
  isZoomed,
  getMesh,
  onTap,
  onHoldChange,
  stroke,
}: StageGestureOptions): ReturnType<typeof useSimultaneousGestures> {
  const strokeOrigin = useRef<Point>({ x: 0, y: 0 });
  const isMultiTouch = useRef(false);
  const reportPoint = (handler: PointHandler | undefined, { x, y }: Point): void => {
    const mesh = getMesh();
    if (mesh) {
      handler?.({ x, y }, mesh);
    }
  };

  return useSimultaneousGestures(
    usePinchGesture({
      // The tap gesture has no `maxPointers` option, and on the web it reports only one touch.
      onTouchesDown: ({ numberOfTouches }) => {
        isMultiTouch.current = numberOfTouches > 1;
      },
      // On iOS a one-finger pan ignores a second finger instead of being cancelled by it.
      onActivate: () => stroke?.onEnd(true),
      onUpdate: ({ scaleChange, focalX, focalY }) =>
        zoomControl.scaleBy(scaleChange, { x: focalX, y: focalY }),
    }),
    usePanGesture({
      // At 1× a single finger is left to an enclosing scroll view.
      minPointers: stroke || !isZoomed ? 2 : 1,
      minDistance: TOUCH_SLOP,
      averageTouches: true,
      onUpdate: ({ changeX, changeY }) => zoomControl.panBy(changeX, changeY),
    }),
    usePanGesture({
      enabled: Boolean(stroke),
      maxPointers: 1,
      minDistance: TOUCH_SLOP,
      onBegin: ({ x, y }) => {
        strokeOrigin.current = { x, y };
      },
      onActivate: event => {
        reportPoint(stroke?.onStart, strokeOrigin.current);
        reportPoint(stroke?.onMove, event);
      },
      onUpdate: event => reportPoint(stroke?.onMove, event),
      onDeactivate: ({ canceled }) => stroke?.onEnd(canceled),
    }),
    useTapGesture({
      enabled: Boolean(onTap),
      maxDistance: TOUCH_SLOP,
      maxDuration: onHoldChange ? HOLD_DURATION_MS : UNLIMITED_DURATION_MS,
      onActivate: event => reportPoint(isMultiTouch.current ? undefined : onTap, event),
    }),
    useTapGesture({
      enabled: !stroke,
      numberOfTaps: 2,
      maxDistance: TOUCH_SLOP * 3,
      maxDelay: DOUBLE_TAP_INTERVAL_MS,
      onActivate: ({ x, y }) => {
        if (!isMultiTouch.current) {
          zoomControl.toggleZoom({ x, y });
        }
      },
    }),
    useLongPressGesture({
      enabled: Boolean(onHoldChange),
      minDuration: HOLD_DURATION_MS,
      maxDistance: TOUCH_SLOP * 3,
      onActivate: () => onHoldChange?.(true),
      onDeactivate: () => onHoldChange?.(false),
    }),
  );
}
