import type { ChartSpace, SpotDefinition } from './chartSpace';
import type { ChartGroup } from './chartTypes';
import { encloseCurves, fillOutlines, formatOutlines, taperSegment } from './curves';

const NECK = [
  0, 30, 20, 30, 40, 30, 51, 36, 48, 62, 44.5, 82, 46, 100, 47.5, 117, 60, 125, 80, 133, 74, 164,
  40, 180, 0, 180,
];
const NECK_SPOTS: SpotDefinition[] = [
  ['shadow', 0.85, 50, 92, 22, 52], // Side of the neck
  ['shadow', 1, 0, 80, 74, 44], // Cast by the head
  ['crease', 0.6, 0, 74, 62, 27], // Under the chin
  ['shadow', 0.26, 0, 137, 13, 15], // Notch between the collarbones
  ['shadow', 0.3, 42, 134, 36, 9, -8], // Above the collarbone
  ['light', 0.35, 40, 144, 38, 7, -8], // Collarbone
];

const NECKLINE = [0, 174, 38, 174, 68, 160, 76, 130];
const SHOULDERS = [
  0, 240, 60, 240, 130, 240, 186, 240, 185, 204, 178, 170, 146, 157, 124, 148, 98, 139, 76, 130,
];

const EAR = [
  68, -14, 72, -27, 80, -32, 83.5, -24, 86.5, -16, 83, -3, 78.5, 6, 76.5, 11, 76.5, 19.5, 71, 20,
  67, 20, 64, 16, 64, 10,
];
const EAR_FOLDS = [
  [74, -19, 79, -32, 85.5, -21, 78, 1],
  [74.5, -15, 79, -12, 77, 3, 71.5, 8],
];
const EAR_SPOTS: SpotDefinition[] = [
  ['flush', 0.4, 80, -6, 14, 34],
  ['crease', 0.7, 71.5, -3, 8, 22, 8],
];

/** Returns the neck and a plain top whose shoulders fade out. */
export function buildBody(space: ChartSpace): ChartGroup[] {
  const path = formatOutlines([space.warpSymmetric(NECK)]);
  const garment = encloseCurves(space.warpSymmetric(NECKLINE), space.warpSymmetric(SHOULDERS));
  return [
    {
      clipPath: path,
      marks: [{ path, paint: 'face', opacity: 1 }, ...space.warpSpots(NECK_SPOTS)],
    },
    { marks: [fillOutlines([garment], 'garment')] },
  ];
}

export function buildEars(space: ChartSpace): ChartGroup {
  const ears = fillOutlines(space.warpPair(EAR), 'skin');
  const folds = EAR_FOLDS.flatMap(space.warpPair).map(fold => taperSegment(fold, 1.3));
  return {
    clipPath: ears.path,
    marks: [
      ears,
      { ...ears, paint: 'shadow', opacity: 0.35 },
      ...space.warpSpots(EAR_SPOTS),
      fillOutlines(folds, 'crease', 0.36),
    ],
  };
}
