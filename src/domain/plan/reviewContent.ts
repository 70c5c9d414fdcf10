import type { Guidance } from '../guidance/guidanceSchema';
import type { MeshSnapshot } from '../mesh/meshSnapshot';

/** How a plan is displayed. None of it is stored with the plan. */
export interface ViewState {
  showPatches: boolean;
  showArrows: boolean;
  showAxis: boolean;
  /** Opacity of the active overlay, 0.1–1. */
  overlayOpacity: number;
  selectedGuidanceIds: string[];
}

/** Everything drawn on a face, after "Undo all" has been applied. */
export interface ReviewContent {
  /** The frozen or saved mesh; null while the face is live. */
  meshSnapshot: MeshSnapshot | null;
  guidance: Guidance[];
  overlayId: string | null;
  showIds: boolean;
  viewState: ViewState;
}
