import type { Guidance } from '../src/domain/guidance/guidanceSchema';
import type { StreamFrame } from '../src/domain/pairing/streamMessages';
import type { ViewState } from '../src/domain/plan/reviewContent';

/** What the viewer draws. A field keeps its identity until its value changes. */
export interface FaceContent extends ViewState {
  vertices: Float32Array;
  guidance: Guidance[];
  overlayId: string | null;
  showIds: boolean;
}

const DEFAULT_VIEW_STATE: ViewState = {
  showPatches: true,
  showArrows: true,
  showAxis: false,
  overlayOpacity: 1,
  selectedGuidanceIds: [],
};

/** Drops `transform`, which relates the face to the phone's camera and not to the wearer. */
export function createFaceContent(frame: Omit<StreamFrame, 't' | 'transform'>): FaceContent {
  const { vertices, guidance, overlayId, ids, viewState = DEFAULT_VIEW_STATE } = frame;
  return { vertices, guidance, overlayId, showIds: ids, ...viewState };
}

function reuseEqualValue<Value>(previous: Value, next: Value): Value {
  return JSON.stringify(previous) === JSON.stringify(next) ? previous : next;
}

/** Returns `next` with each unchanged field taken from `previous`, or `previous` if none changed. */
export function reuseUnchangedFields(previous: FaceContent, next: FaceContent): FaceContent {
  const hasSameVertices = next.vertices.every((value, index) => value === previous.vertices[index]);
  const merged: FaceContent = {
    ...next,
    vertices: hasSameVertices ? previous.vertices : next.vertices,
    guidance: reuseEqualValue(previous.guidance, next.guidance),
    selectedGuidanceIds: reuseEqualValue(previous.selectedGuidanceIds, next.selectedGuidanceIds),
  };
  const keys = Object.keys(merged) as (keyof FaceContent)[];
  return keys.every(key => merged[key] === previous[key]) ? previous : merged;
}
