import type { SkinTone } from './skinTone';

export interface Settings {
  /** Font size of vertex IDs, in points, 4–12. */
  idSize: number;
  /** Opacity of an overlay whose own slider has not been moved, 0.1–1. */
  defaultOpacity: number;
  mirror: boolean;
  onboarded: boolean;
  skinTone: SkinTone;
  selectedRatioIds: string[];
}

export const DEFAULT_SETTINGS: Settings = {
  idSize: 6,
  defaultOpacity: 0.8,
  mirror: true,
  onboarded: false,
  skinTone: 'medium',
  selectedRatioIds: ['cheekHollow', 'chin', 'eyeSpanToEyeGap', 'faceWidthToEyeGap'],
};
