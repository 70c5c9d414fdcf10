import { Easing } from 'react-native';

const easeOut = Easing.out(Easing.quad);

/**
 * Calls `onProgress` with an eased value on each animation frame until it reaches 1, or once and
 * synchronously when `durationMs` is 0. Returns a function that cancels the transition.
 */
export function runTransition(
  durationMs: number,
  onProgress: (progress: number) => void,
): () => void {
  const startTimeMs = Date.now();
  let animationFrameId = 0;
  const advanceFrame = (): void => {
    const elapsedMs = Date.now() - startTimeMs;
    if (elapsedMs < durationMs) {
      animationFrameId = requestAnimationFrame(advanceFrame);
    }
    onProgress(elapsedMs < durationMs ? easeOut(elapsedMs / durationMs) : 1);
  };
  advanceFrame();
  return () => cancelAnimationFrame(animationFrameId);
}
