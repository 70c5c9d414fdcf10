import { measureRatio, RATIO_DEFS } from '../measurement/ratios';
import { measureMirrorDeviation, type MidPlane } from '../measurement/symmetry';
import type { Effect, Guidance, Measurement } from './guidanceSchema';
import { createSurfaceGuidance } from './surfaceGuidance';
import { SIDES, type Surface } from './surfaces';

const THRESHOLD_PERCENT = 3;
const LIP_THRESHOLD_PERCENT = 5;

/** Returns the unsigned deviation in percent; 0 when nothing was measured. */
export function getDeviationMagnitude(measurement: Measurement | undefined): number {
  return Math.abs(measurement?.deviationPercent ?? 0);
}

function measureSurfaceRatio(vertices: Float32Array, surface: Surface): Measurement | undefined {
  const ratioDef = RATIO_DEFS.find(({ id }) => id === surface.id);
  if (!ratioDef) {
    return undefined;
  }
  const ratio = measureRatio(vertices, ratioDef);
  if (!ratio) {
    throw new RangeError(
      `Ratio "${ratioDef.id}" has a zero-length denominator: vertices ${ratioDef.vertexC} and ${ratioDef.vertexD} coincide`,
    );
  }
  return { kind: 'ratio', ratioDef, ...ratio };
}

function measureSurfaceMirror(
  vertices: Float32Array,
  midPlane: MidPlane,
  surface: Surface,
): Measurement | undefined {
  if (!surface.isPaired) {
    return undefined;
  }
  const deviationPercent = measureMirrorDeviation(vertices, midPlane, surface.id);
  if (deviationPercent === null) {
    throw new RangeError(
      `Mirror figure of "${surface.id}" has a zero-length denominator: vertices define no face width or no mid-sagittal plane`,
    );
  }
  return { kind: 'mirror', deviationPercent };
}

function getDepthEffect(deviationPercent: number): Effect {
  return deviationPercent < 0 ? 'advance' : 'recede';
}

function createSplitPair(surface: Surface, leftDeviationPercent: number): Guidance[] {
  return SIDES.map(side => {
    const deviationPercent = side === 'Left' ? leftDeviationPercent : -leftDeviationPercent;
    return createSurfaceGuidance({ surface, side }, getDepthEffect(deviationPercent), {
      kind: 'mirror',
      deviationPercent,
    });
  });
}

/** Returns the item that a surface's rule yields, or two items when the mirror rule splits it. */
export function applySurfaceRule(
  vertices: Float32Array,
  midPlane: MidPlane,
  surface: Surface,
): Guidance[] {
  const { rule } = surface;
  if (rule === 'mattify') {
    return [createSurfaceGuidance({ surface }, rule)];
  }
  const ratio = measureSurfaceRatio(vertices, surface);
  const mirror = measureSurfaceMirror(vertices, midPlane, surface);
  if (rule === 'depth' && mirror && getDeviationMagnitude(mirror) > THRESHOLD_PERCENT) {
    return createSplitPair(surface, mirror.deviationPercent);
  }
  const largest =
    ratio && getDeviationMagnitude(ratio) >= getDeviationMagnitude(mirror) ? ratio : mirror;
  const thresholdPercent = rule === 'warm' ? LIP_THRESHOLD_PERCENT : THRESHOLD_PERCENT;
  if (!largest || getDeviationMagnitude(largest) <= thresholdPercent) {
    return [createSurfaceGuidance({ surface }, 'keepNatural', largest)];
  }
  const effect = rule === 'depth' ? getDepthEffect(largest.deviationPercent) : rule;
  return [createSurfaceGuidance({ surface }, effect, largest)];
}
