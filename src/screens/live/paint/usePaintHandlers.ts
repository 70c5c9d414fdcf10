import { useMemo } from 'react';
import type { StageHandlers } from '../../../components/stage/useStageGestures';
import type { Point } from '../../../domain/geometry/shapes';
import { findNearestVertex, findVerticesAlongSegment } from '../../../domain/geometry/vertexLookup';
import type { StoreDispatch } from '../../../store/createStore';
import { useStoreDispatch } from '../../../store/hooks';
import { applyBrush } from '../../../store/paintThunks';
import { endStroke, toggleVertex } from '../../../store/slices/paintSlice';

function createPaintHandlers(dispatch: StoreDispatch): StageHandlers {
  /** Null between strokes. */
  let previousPoint: Point | null = null;
  return {
    onTap(point, mesh) {
      const vertexId = findNearestVertex(mesh, point);
      if (vertexId !== null) {
        dispatch(toggleVertex(vertexId));
      }
    },
    stroke: {
      onStart(point) {
        previousPoint = point;
      },
      onMove(point, mesh) {
        if (previousPoint) {
          dispatch(applyBrush(findVerticesAlongSegment(mesh, previousPoint, point)));
          previousPoint = point;
        }
      },
      onEnd(isCancelled) {
        previousPoint = null;
        dispatch(endStroke({ isCancelled }));
      },
    },
  };
}

/**
 * Returns the touch handlers that replace patch selection while Paint is open. It subscribes to
 * nothing, so painting never re-renders the caller.
 */
export function usePaintHandlers(): StageHandlers {
  const dispatch = useStoreDispatch();
  return useMemo(() => createPaintHandlers(dispatch), [dispatch]);
}
