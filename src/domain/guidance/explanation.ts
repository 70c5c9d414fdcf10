import phrases from '../../assets/phrases/explanations.json';
import { getRatioSegments, RATIO_TARGETS, type Segment } from '../measurement/ratios';
import { MIRROR_VERTEX_IDS } from '../mesh/topology';
import type { Effect, Guidance, Measurement } from './guidanceSchema';
import { NOTICES } from './phrases';

/** The content of "Why here?". The first segment is drawn solid and the second dashed. */
interface Explanation {
  summary: string;
  figures: { label: string; value: string }[];
  segments: Segment[];
  note: string | null;
}

type RatioMeasurement = Extract<Measurement, { kind: 'ratio' }>;

export function formatPercent(deviationPercent: number): string {
  return `${Math.abs(deviationPercent).toFixed(1)}%`;
}

/** Returns what a measurement led to; an effect that no rule yields gets its principle. */
function getFinding(findings: Partial<Record<Effect, string>>, effect: Effect): string {
  return findings[effect] ?? phrases.principles[effect];
}

function explainRatio(effect: Effect, measurement: RatioMeasurement): Explanation {
  const { ratioDef, value, deviationPercent } = measurement;
  const { ratio } = phrases;
  const target = RATIO_TARGETS[ratioDef.target];
  // A label has the form "<numerator> to <denominator>".
  const [numerator, denominator = ratio.unnamedLine] = ratioDef.label.toLowerCase().split(' to ');
  const definition = ratio.definition
    .replace('{numerator}', numerator)
    .replace('{denominator}', denominator);
  return {
    summary: `${definition} ${getFinding(ratio.findings, effect)}`,
    figures: [
      { label: ratio.measuredLabel, value: value.toFixed(3) },
      { label: `${target.symbol} ${ratio.guideLabel}`, value: target.value.toFixed(3) },
      { label: ratio.differenceLabel, value: formatPercent(deviationPercent) },
    ],
    segments: getRatioSegments(ratioDef),
    note: NOTICES.phiGuide,
  };
}

function explainMirror({ effect, arrowTo }: Guidance, deviationPercent: number): Explanation {
  const { findings, differenceLabel, note } = phrases.mirror;
  return {
    summary: getFinding(findings, effect),
    figures: [{ label: differenceLabel, value: formatPercent(deviationPercent) }],
    segments: [[arrowTo, MIRROR_VERTEX_IDS[arrowTo]]],
    note,
  };
}

function explainPrinciple({ source, region, effect }: Guidance): Explanation {
  const { manual, lips, shine } = phrases.principleNotes;
  const automaticNote = region === 'lips' ? lips : effect === 'mattify' ? shine : null;
  return {
    summary: phrases.principles[effect],
    figures: [],
    segments: [],
    note: source === 'manual' ? manual : automaticNote,
  };
}

/** Explains `item` from its stored measurement, so a saved plan outlives a change of tables. */
export function explainGuidance(item: Guidance): Explanation {
  const { measurement } = item;
  // The lip ratio is a size, and text about the lips speaks only of definition.
  if (!measurement || item.region === 'lips') {
    return explainPrinciple(item);
  }
  return measurement.kind === 'ratio'
    ? explainRatio(item.effect, measurement)
    : explainMirror(item, measurement.deviationPercent);
}
