export const SKIN_TONES = ['light', 'medium', 'tan', 'deep', 'veryDeep'] as const;

/** Chosen by the learner; never inferred from the camera. */
export type SkinTone = (typeof SKIN_TONES)[number];
