import { useEffect } from 'react';
import { AccessibilityInfo, AppState } from 'react-native';
import { useStoreDispatch } from '../store/hooks';
import { setInBackground, setMotionReduced } from '../store/slices/shellSlice';

/** Copies the app's background state and the reduced-motion setting into the store. */
export function useSystemState(): void {
  const dispatch = useStoreDispatch();
  useEffect(() => {
    const storeReducedMotion = (isEnabled: boolean): void => {
      dispatch(setMotionReduced(isEnabled));
    };
    AccessibilityInfo.isReduceMotionEnabled().then(storeReducedMotion);
    const subscriptions = [
      AccessibilityInfo.addEventListener('reduceMotionChanged', storeReducedMotion),
      // iOS reports `inactive` under a system prompt, where the app is still on screen.
      AppState.addEventListener('change', state =>
        dispatch(setInBackground(state === 'background')),
      ),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, [dispatch]);
}
