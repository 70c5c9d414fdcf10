import { useEffect, useState } from 'react';
import { useStoreDispatch, useStoreSelector } from '../../store/hooks';
import { retryUnsavedNotes } from '../../store/notesThunks';
import { readPlan } from '../../store/planThunks';
import { setOpenPlan, type OpenPlan } from '../../store/slices/plansSlice';
import { setReviewedPlan } from '../../store/slices/reviewSlice';

/** Reads a plan and keeps it in the store, under review, while the caller is mounted. */
export function useOpenPlan(planId: string): OpenPlan | 'loading' | 'unreadable' {
  const dispatch = useStoreDispatch();
  const openPlan = useStoreSelector(state => state.plans.openPlan);
  const [unreadableId, setUnreadableId] = useState<string | null>(null);

  useEffect(() => {
    let isCurrent = true;
    dispatch(readPlan(planId)).then(plan => {
      if (!plan) {
        setUnreadableId(planId);
      } else if (isCurrent) {
        const { meshSnapshot, guidance, overlayId } = plan;
        dispatch(setReviewedPlan({ meshSnapshot, guidance, overlayId }));
        dispatch(setOpenPlan(plan));
      }
    });
    return () => {
      isCurrent = false;
      dispatch(setOpenPlan(null));
      dispatch(setReviewedPlan(null));
      dispatch(retryUnsavedNotes());
    };
  }, [dispatch, planId]);

  if (openPlan?.id === planId) {
    return openPlan;
  }
  return unreadableId === planId ? 'unreadable' : 'loading';
}
