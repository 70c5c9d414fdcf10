import type { ChartSpace, SpotDefinition } from './chartSpace';
import type { ChartGroup } from './chartTypes';
import { encloseCurves, fillOutlines, formatOutlines, taperSegment } from './curves';

const NECK = [
  0, 30, 20, 30, 40, 30, 50, 36, 46, 62, 42.5, 80, 44, 98, 45.5, 117, 60, 124, 80, 132, 76, 164, 40,
  180, 0, 180,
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
  68, -12, 72, -25, 79, -30, 82, -23, 85, -16, 82.5, -4, 78.5, 3, 76, 8, 75.5, 15.5, 70.5, 16, 67,
  16, 64, 14, 64, 10,
];
const EAR_FOLDS = [
  [73, -16, 78, -30, 84, -20, 77.5, 0],
  [73.5, -15, 78.5, -12, 76.5, 1, 71, 6],
];
const EAR_SPOTS: SpotDefinition[] = [
  ['flush', 0.28, 80, -6, 14, 34],
  ['crease', 0.75, 71, -5, 8.5, 25, 8],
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
