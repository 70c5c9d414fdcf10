import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { durationsMs } from '../../config/theme';
import {
  getVertexPoint,
  measureFaceHeight,
  type ProjectedMesh,
} from '../../domain/geometry/projectedMesh';
import { LANDMARKS } from '../../domain/mesh/topology';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { runTransition } from '../stage/runTransition';
import { ClippedGroup } from './ClippedGroup';

interface SweepClipProps {
  mesh: ProjectedMesh;
  /** Each increase starts one sweep. */
  sweepCount: number;
  children: ReactNode;
}

/** The sweep starts below the forehead, so that the first frame already answers the tap. */
const INITIAL_PROGRESS = 0.3;

/** Reveals its children from the top of the face to the bottom. */
export function SweepClip({ mesh, sweepCount, children }: SweepClipProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const [sweep, setSweep] = useState({ count: sweepCount, progress: 1 });
  const previousCount = useRef(sweepCount);
  const durationMs = sweepCount > 0 && !isMotionReduced ? durationsMs.long : 0;
  useEffect(() => {
    const isNewPlan = sweepCount !== previousCount.current;
    previousCount.current = sweepCount;
    return runTransition(isNewPlan ? durationMs : 0, value =>
      setSweep({ count: sweepCount, progress: value }),
    );
  }, [sweepCount, durationMs]);
  const progress = sweep.count === sweepCount || durationMs === 0 ? sweep.progress : 0;

  if (progress === 1) {
    return <>{children}</>;
  }
  const revealedRatio = INITIAL_PROGRESS + (1 - INITIAL_PROGRESS) * progress;
  const edgeY = getVertexPoint(mesh, LANDMARKS.meshTop).y + measureFaceHeight(mesh) * revealedRatio;
  return <ClippedGroup path={`M0 0H${mesh.width}V${edgeY}H0Z`}>{children}</ClippedGroup>;
}
