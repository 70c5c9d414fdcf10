import { useEffect } from 'react';
import { useServices } from './useServices';

/** Keeps the screen awake while `isEnabled` is true; a learner's hands are busy with a brush. */
export function useWakeLock(isEnabled: boolean): void {
  const { wakeLock } = useServices();
  useEffect(() => (isEnabled ? wakeLock.acquireLock() : undefined), [wakeLock, isEnabled]);
}
