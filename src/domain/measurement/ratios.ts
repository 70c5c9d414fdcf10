import * as v from 'valibot';
import ratioTable from '../../assets/mesh/ratios.json';
import { ratioDefSchema, type RatioDef } from '../guidance/guidanceSchema';
import { measureDistance } from '../mesh/meshFrame';

/** The vertex IDs at the two ends of a measured line. */
export type Segment = [number, number];

export const RATIO_DEFS: readonly RatioDef[] = v.parse(v.array(ratioDefSchema), ratioTable);

export const RATIO_TARGETS: Record<RatioDef['target'], { value: number; symbol: string }> = {
  phi: { value: 1.618, symbol: 'φ' },
  invPhi: { value: 0.618, symbol: '1/φ' },
  phi2: { value: 2.618, symbol: 'φ²' },
  phi3: { value: 4.236, symbol: 'φ³' },
};

/**
 * Returns dist(A, B) ÷ dist(C, D) and its signed deviation from the target, or null when
 * dist(C, D) is zero.
 */
export function measureRatio(
  vertices: Float32Array,
  ratioDef: RatioDef,
): { value: number; deviationPercent: number } | null {
  const denominator = measureDistance(vertices, ratioDef.vertexC, ratioDef.vertexD);
  if (denominator === 0) {
    return null;
  }
  const value = measureDistance(vertices, ratioDef.vertexA, ratioDef.vertexB) / denominator;
  const target = RATIO_TARGETS[ratioDef.target].value;
  return { value, deviationPercent: ((value - target) / target) * 100 };
}

/** Returns the numerator's segment, then the denominator's. */
export function getRatioSegments({ vertexA, vertexB, vertexC, vertexD }: RatioDef): Segment[] {
  return [
    [vertexA, vertexB],
    [vertexC, vertexD],
  ];
}
