import { clampValue } from '../geometry/shapes';
import { formatPercent } from '../guidance/explanation';
import type { RatioDef } from '../guidance/guidanceSchema';
import { getRegionName } from '../guidance/phrases';
import { measureRatio, RATIO_TARGETS } from '../measurement/ratios';
import { measureSymmetry } from '../measurement/symmetry';
import { COORDINATE_COUNT } from '../mesh/meshFrame';

export interface RatioReading {
  valueText: string;
  targetText: string;
  deviationText: string;
  /** Signed length of the bar from its centre, −1 to 1; negative below the target. */
  barFraction: number;
}

interface SymmetryReading {
  name: string;
  differenceText: string;
}

/** The deviation that reaches the end of the bar. */
const BAR_RANGE_PERCENT = 15;
const NO_VALUE = '–';

/** Every length of this mesh is zero, so each of its readings is a dash. */
const EMPTY_VERTICES = new Float32Array(COORDINATE_COUNT);

/** Returns one Concordance row. `vertices` is null without a face. */
export function readRatio(vertices: Float32Array | null, ratioDef: RatioDef): RatioReading {
  const ratio = measureRatio(vertices ?? EMPTY_VERTICES, ratioDef);
  const target = RATIO_TARGETS[ratioDef.target];
  return {
    valueText: ratio ? ratio.value.toFixed(2) : NO_VALUE,
    targetText: `${target.symbol} ${target.value}`,
    deviationText: ratio ? formatPercent(ratio.deviationPercent) : NO_VALUE,
    barFraction: ratio ? clampValue(ratio.deviationPercent / BAR_RANGE_PERCENT, -1, 1) : 0,
  };
}

/** Returns one row for each mirrored pair. `vertices` is null without a face. */
export function readSymmetry(vertices: Float32Array | null): SymmetryReading[] {
  return measureSymmetry(vertices ?? EMPTY_VERTICES).map(({ region, differencePercent }) => ({
    name: getRegionName(region),
    differenceText: differencePercent === null ? NO_VALUE : formatPercent(differencePercent),
  }));
}
