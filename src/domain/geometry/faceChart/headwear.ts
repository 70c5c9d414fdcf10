import type { ChartSpace } from './chartSpace';
import type { ChartGroup } from './chartTypes';
import {
  computeJitter,
  fillOutlines,
  interpolateCurves,
  sliceSegment,
  taperSegment,
  type Curve,
} from './curves';

const CROWN = [0, -125, 20, -129, 50, -122, 68, -101, 86, -80, 89, -44, 76, -14];
const BUN = [0, -159, 22, -160, 38, -149, 38, -133, 38, -122, 30, -114, 20, -110];

/** Strands are interpolated between the two curves of each pair. */
const CROWN_GUIDES = [
  [0.3, -86, 36, -88, 82, -70, 72, -16],
  [0.3, -125, 50, -136, 101, -92, 80, -22],
];
const BUN_GUIDES = [
  [-32, -117, -48, -142, -18, -166, 14, -158],
  [20, -116, 24, -122, 30, -128, 38, -126],
];
const PARTING = [0, -60, 0.2, -80, -0.4, -104, 0, -120];

interface StrandStyle {
  count: number;
  width: number;
  /** The range of the curve parameter that a strand covers, and the jitter range of each end. */
  start: number;
  end: number;
  jitterRange: number;
}

const LOCKS: StrandStyle = { count: 11, width: 1.5, start: 0.05, end: 0.92, jitterRange: 0.16 };
const FINE_STRANDS: StrandStyle = {
  count: 14,
  width: 0.4,
  start: 0.08,
  end: 0.8,
  jitterRange: 0.2,
};
const SHEEN: StrandStyle = { count: 20, width: 0.7, start: 0.2, end: 0.48, jitterRange: 0.18 };

function buildStrands([inner, outer]: Curve[], style: StrandStyle, seed: number): Curve[] {
  const { count, width, start, end, jitterRange } = style;
  return Array.from({ length: count }, (_, index) => {
    const getJitter = (channel: number): number => computeJitter(index, seed * 4 + channel + count);
    const strand = sliceSegment(
      interpolateCurves(inner, outer, (index + getJitter(0)) / count),
      start + (getJitter(1) - 0.5) * jitterRange,
      end + (getJitter(2) - 0.5) * jitterRange,
    );
    return taperSegment(strand, width * (0.5 + getJitter(3)));
  });
}

/** Hair is painted behind the face, so the hairline is the edge of any mesh. */
export function buildHair(space: ChartSpace): ChartGroup[] {
  const [innerGuides, outerGuides] = CROWN_GUIDES.map(space.warpPair);
  const buildCrownStrands = (style: StrandStyle): Curve[] =>
    innerGuides.flatMap((inner, side) => buildStrands([inner, outerGuides[side]], style, side));
  const bunGuides = BUN_GUIDES.map(space.warpCurve);
  const bun = fillOutlines([space.warpSymmetric(BUN)], 'hair');
  const crown = fillOutlines([space.warpSymmetric(CROWN)], 'hair');
  return [
    {
      clipPath: bun.path,
      marks: [
        bun,
        ...space.warpSpots([['hairLight', 0.55, 0, -148, 34, 15]]),
        fillOutlines(buildStrands(bunGuides, LOCKS, 0), 'hairDark', 0.7),
        fillOutlines(buildStrands(bunGuides, FINE_STRANDS, 0), 'hairLight', 0.6),
        ...space.warpSpots([['hairDark', 1, 0, -124, 54, 15]]),
      ],
    },
    {
      clipPath: crown.path,
      marks: [
        crown,
        ...space.warpSpots([
          ['hairLight', 0.6, 39, -101, 25, 28, 30],
          ['hairDark', 0.9, 78, -36, 20, 44],
        ]),
        fillOutlines(buildCrownStrands(SHEEN), 'hairLight', 0.55),
        fillOutlines(buildCrownStrands(LOCKS), 'hairDark', 0.6),
        fillOutlines(buildCrownStrands(FINE_STRANDS), 'hairLight', 0.45),
        fillOutlines([taperSegment(space.warpCurve(PARTING), 1.1)], 'shadow', 0.6),
      ],
    },
  ];
}

const CAP = [0, -124, 44, -124, 78, -98, 79, -50];
const BAND = [0, -109, 42, -109, 71, -93, 79.5, -62, 83, -48, 81.5, -32, 76, -16];
const BAND_FOLD_GUIDES = [
  [-72, -54, -52, -102, 52, -102, 72, -54],
  [-77, -64, -56, -120, 56, -120, 77, -64],
];
const BAND_FOLDS: StrandStyle = { count: 4, width: 0.8, start: 0.1, end: 0.9, jitterRange: 0.5 };

/** A plain band over a cloth cap, which assumes nothing about the user's own hair. */
export function buildHeadband(space: ChartSpace): ChartGroup[] {
  const band = fillOutlines([space.warpSymmetric(BAND)], 'headband');
  const folds = buildStrands(BAND_FOLD_GUIDES.map(space.warpCurve), BAND_FOLDS, 0);
  return [
    { marks: [fillOutlines([space.warpSymmetric(CAP)], 'cap')] },
    { clipPath: band.path, marks: [band, fillOutlines(folds, 'clothFold', 0.3)] },
  ];
}
