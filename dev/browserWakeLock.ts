import type { WakeLock } from '../src/services/services';

export const browserWakeLock: WakeLock = {
  acquireLock() {
    // Browsers refuse the lock in a hidden tab and in battery saver mode.
    const sentinel = navigator.wakeLock.request().catch(() => null);
    return () => sentinel.then(lock => lock?.release());
  },
};
