import * as v from 'valibot';
import { SKIN_TONES } from './skinTone';

export const MIN_ID_SIZE = 4;
export const MAX_ID_SIZE = 12;
export const MIN_OPACITY = 0.1;

/** A missing or invalid value falls back to its default without affecting the others. */
const settingsSchema = v.object({
  /** Font size of vertex IDs, in points. */
  idSize: v.fallback(
    v.pipe(v.number(), v.integer(), v.minValue(MIN_ID_SIZE), v.maxValue(MAX_ID_SIZE)),
    6,
  ),
  /** Opacity of an overlay whose own slider has not been moved. */
  defaultOpacity: v.fallback(v.pipe(v.number(), v.minValue(MIN_OPACITY), v.maxValue(1)), 0.8),
  mirror: v.fallback(v.boolean(), true),
  onboarded: v.fallback(v.boolean(), false),
  skinTone: v.fallback(v.picklist(SKIN_TONES), 'medium'),
  selectedRatioIds: v.fallback(v.array(v.string()), [
    'cheekHollow',
    'chin',
    'eyeSpanToEyeGap',
    'faceWidthToEyeGap',
  ]),
});

export type Settings = v.InferOutput<typeof settingsSchema>;

export function parseSettings(values: Record<string, unknown>): Settings {
  return v.parse(settingsSchema, values);
}

export const DEFAULT_SETTINGS = parseSettings({});
