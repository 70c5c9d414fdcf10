import { mat4 } from 'gl-matrix';
import { createFrontalFrame, type Framing } from '../../../src/domain/geometry/frontalFrame';
import { memoiseByReference } from '../../../src/domain/memoiseByReference';
import type { Matrix4, TrackedFrame } from '../../../src/domain/mesh/meshFrame';
import type { SkinTone } from '../../../src/domain/settings/skinTone';
import replayFaceTable from '../replayFaces.json';

export interface ReplayFace {
  id: string;
  skinTone: SkinTone;
  vertices: Float32Array;
}

/** Wide enough that the view's height alone sets the size of the face. */
export const REPLAY_FRAMING: Framing = { width: 5, height: 2.5, offsetY: -0.16 };

export const REPLAY_FACES: ReplayFace[] = replayFaceTable.map(({ id, skinTone, vertices }) => ({
  id,
  skinTone: skinTone as SkinTone,
  vertices: new Float32Array(vertices),
}));

const getRestFrame = memoiseByReference((face: ReplayFace) =>
  createFrontalFrame(face.vertices, REPLAY_FRAMING),
);

/** Returns `face` at `timeMs` of a gentle sway. At 0 it is in its frontal pose. */
export function createReplayFrame(face: ReplayFace, timeMs: number): TrackedFrame {
  const { frame, projection } = getRestFrame(face);
  const transform: Matrix4 = [];
  mat4.fromTranslation(transform, [
    0.003 * Math.sin(timeMs / 1300),
    0.0015 * Math.sin(timeMs / 900),
    0,
  ]);
  mat4.rotateZ(transform, transform, 0.02 * Math.sin(timeMs / 1700));
  mat4.multiply(transform, transform, frame.transform);
  return { frame: { ...frame, transform }, projection };
}
