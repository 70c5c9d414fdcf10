import type { Spec } from '../../../specs/NativeFaceTracker';
import type { WakeLock } from '../services';

/** Keeps the screen awake while at least one lock is held. Releasing a lock is idempotent. */
export function createWakeLock(nativeTracker: Pick<Spec, 'setKeepAwake'>): WakeLock {
  const heldLocks = new Set<symbol>();
  return {
    acquireLock() {
      const lock = Symbol('wakeLock');
      heldLocks.add(lock);
      nativeTracker.setKeepAwake(true);
      return () => {
        heldLocks.delete(lock);
        nativeTracker.setKeepAwake(heldLocks.size > 0);
      };
    },
  };
}
