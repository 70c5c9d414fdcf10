import { useStoreSelector } from '../store/hooks';

/** Returns the system's reduced-motion setting. */
export function useReducedMotion(): boolean {
  return useStoreSelector(state => state.shell.isMotionReduced);
}
