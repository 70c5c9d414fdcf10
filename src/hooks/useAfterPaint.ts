import { useEffect, useState } from 'react';

/**
 * Follows `value` `delayMs` after the next paint, so that costly content does not delay the answer
 * to a tap. `useDeferredValue` would starve, because each live frame restarts its render.
 */
export function useValueAfterPaint<Value>(value: Value, initialValue = value, delayMs = 0): Value {
  const [delayedValue, setDelayedValue] = useState(initialValue);
  useEffect(() => {
    let timeoutId: ReturnType<typeof setTimeout> | undefined;
    const animationFrameId = requestAnimationFrame(() => {
      timeoutId = setTimeout(() => setDelayedValue(value), delayMs);
    });
    return () => {
      cancelAnimationFrame(animationFrameId);
      clearTimeout(timeoutId);
    };
  }, [value, delayMs]);
  return delayedValue;
}

/** Returns true from `delayMs` after the caller's first paint. */
export function useAfterPaint(delayMs = 0): boolean {
  return useValueAfterPaint(true, false, delayMs);
}
