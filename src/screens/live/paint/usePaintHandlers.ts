import type { StageHandlers } from '../../../components/stage/useStageGestures';

/** Returns the touch handlers that replace patch selection while Paint is open. */
export function usePaintHandlers(): StageHandlers {
  return {};
}
