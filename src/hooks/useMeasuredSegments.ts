import { useEffect } from 'react';
import type { Segment } from '../domain/measurement/ratios';
import { useStoreDispatch } from '../store/hooks';
import { updateDisplay, type ReviewScope } from '../store/slices/reviewSlice';

/** Draws `measuredSegments` on the face while the caller is mounted. The array must be memoised. */
export function useMeasuredSegments(scope: ReviewScope, measuredSegments: Segment[]): void {
  const dispatch = useStoreDispatch();
  useEffect(() => {
    dispatch(updateDisplay({ scope, measuredSegments }));
    return () => {
      dispatch(updateDisplay({ scope, measuredSegments: [] }));
    };
  }, [dispatch, scope, measuredSegments]);
}
