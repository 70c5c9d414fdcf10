import { useEffect, useState } from 'react';

/**
 * Returns true from `delayMs` after the caller's first paint, so that costly content does not delay
 * the answer to a tap. `useDeferredValue` would starve, because each live frame restarts its render.
 */
export function useAfterPaint(delayMs = 0): boolean {
  const [isDue, setDue] = useState(false);
  useEffect(() => {
    let timeoutId: ReturnType<typeof setTimeout> | undefined;
    const animationFrameId = requestAnimationFrame(() => {
      timeoutId = setTimeout(() => setDue(true), delayMs);
    });
    return () => {
      cancelAnimationFrame(animationFrameId);
      clearTimeout(timeoutId);
    };
  }, [delayMs]);
  return isDue;
}
