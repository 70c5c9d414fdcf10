import type { ChartSpace } from './chartSpace';
import type { ChartGroup } from './chartTypes';
import {
  computeJitter,
  encloseCurves,
  fillOutlines,
  interpolateCurves,
  sliceSegment,
  taperSegment,
  type Curve,
} from './curves';

/** What is painted behind the ears, and what is painted over the face. */
export interface HeadwearGroups {
  back: ChartGroup[];
  front: ChartGroup[];
}

const HAIR_OUTLINE = [
  0, -127, 22, -132, 52, -123, 69, -100, 84, -80, 88, -52, 81, -27, 77, -31, 73, -22, 71.2, -9,
];
const HAIRLINE = [
  0, -86.5, 16, -87.5, 36, -80, 49, -71, 60, -63, 68, -51, 70.3, -38, 71.5, -30, 70.4, -18, 71.2,
  -9,
];
const NAPE = [0, -60, 30, -60, 70, -60, 82, -34, 80, -4, 70, 30, 46, 52];
const BUN = [0, -163, 20, -164, 36, -153, 36, -137, 36, -126, 30, -118, 20, -114];

/** Strands are interpolated between the two curves of each pair. */
const CROWN_GUIDES = [
  [0.3, -86.5, 28, -88, 76, -68, 70.6, -16],
  [0.3, -127, 50, -139, 99, -92, 81, -24],
];
const BUN_GUIDES = [
  [-30, -121, -46, -146, -18, -170, 14, -162],
  [16, -120, 20, -128, 28, -136, 36, -132],
];
const PARTING = [0, -80, 0.2, -90, -0.4, -104, 0, -122];

interface StrandStyle {
  count: number;
  width: number;
  /** The range of the curve parameter that a strand covers, and how far each end may stray. */
  start: number;
  end: number;
  spread: number;
}

const LOCKS: StrandStyle = { count: 11, width: 1.5, start: 0.05, end: 0.92, spread: 0.16 };
const FINE_STRANDS: StrandStyle = { count: 14, width: 0.4, start: 0.08, end: 0.8, spread: 0.2 };
const SHEEN: StrandStyle = { count: 20, width: 0.7, start: 0.2, end: 0.48, spread: 0.18 };

function buildStrands([inner, outer]: Curve[], style: StrandStyle, seed: number): Curve[] {
  const { count, width, start, end, spread } = style;
  return Array.from({ length: count }, (_, index) => {
    const getJitter = (channel: number): number => computeJitter(index, seed * 4 + channel + count);
    const strand = sliceSegment(
      interpolateCurves(inner, outer, (index + getJitter(0)) / count),
      start + (getJitter(1) - 0.5) * spread,
      end + (getJitter(2) - 0.5) * spread,
    );
    return taperSegment(strand, width * (0.5 + getJitter(3)));
  });
}

export function buildHair(space: ChartSpace): HeadwearGroups {
  const [innerGuides, outerGuides] = CROWN_GUIDES.map(space.warpPair);
  const buildCrownStrands = (style: StrandStyle): Curve[] =>
    innerGuides.flatMap((inner, side) => buildStrands([inner, outerGuides[side]], style, side));
  const bunGuides = BUN_GUIDES.map(space.warpCurve);
  const backHair = fillOutlines([BUN, NAPE].map(space.warpSymmetric), 'hair');
  const crown = fillOutlines(
    [encloseCurves(space.warpSymmetric(HAIR_OUTLINE), space.warpSymmetric(HAIRLINE))],
    'hair',
  );
  const hairlineStrands = innerGuides.flatMap((inner, side) =>
    buildStrands(
      [interpolateCurves(inner, outerGuides[side], -0.035), inner],
      { count: 6, width: 0.45, start: 0.2, end: 0.86, spread: 0.3 },
      side,
    ),
  );
  return {
    back: [
      {
        clipPath: backHair.path,
        marks: [
          backHair,
          ...space.warpSpots([['hairLight', 0.55, 0, -152, 32, 15]]),
          fillOutlines(buildStrands(bunGuides, LOCKS, 0), 'hairDark', 0.7),
          fillOutlines(buildStrands(bunGuides, FINE_STRANDS, 0), 'hairLight', 0.6),
          ...space.warpSpots([['hairDark', 1, 0, -126, 50, 16]]),
        ],
      },
    ],
    front: [
      { marks: [fillOutlines(hairlineStrands, 'hair', 0.5)] },
      {
        clipPath: crown.path,
        marks: [
          crown,
          ...space.warpSpots([
            ['hairLight', 0.6, 37, -102, 25, 30, 30],
            ['hairDark', 0.9, 78, -36, 20, 44],
          ]),
          fillOutlines(buildCrownStrands(SHEEN), 'hairLight', 0.55),
          fillOutlines(buildCrownStrands(LOCKS), 'hairDark', 0.6),
          fillOutlines(buildCrownStrands(FINE_STRANDS), 'hairLight', 0.45),
          fillOutlines([taperSegment(space.warpCurve(PARTING), 1)], 'shadow', 0.75),
        ],
      },
    ],
  };
}

const CAP = [0, -123, 44, -123, 80, -96, 79.5, -44, 79, -34, 77, -26, 72, -16];
const BAND_LOWER_EDGE = [0, -86, 36, -86, 62, -71, 70, -45, 72.5, -36, 72.6, -28, 72, -19];
const BAND_UPPER_EDGE = [0, -110, 42, -110, 71, -93, 79, -61, 81.5, -50, 81.5, -39, 79.5, -29];
const BAND_FOLD_GUIDES = [
  [-68, -58, -46, -99, 46, -99, 68, -58],
  [-74, -72, -52, -120, 52, -120, 74, -72],
];
const BAND_FOLDS: StrandStyle = { count: 4, width: 0.8, start: 0.1, end: 0.9, spread: 0.5 };

/** A plain band over a cloth cap, which assumes nothing about the user's own hair. */
export function buildHeadband(space: ChartSpace): HeadwearGroups {
  const band = encloseCurves(
    space.warpSymmetric(BAND_UPPER_EDGE),
    space.warpSymmetric(BAND_LOWER_EDGE),
  );
  const folds = buildStrands(BAND_FOLD_GUIDES.map(space.warpCurve), BAND_FOLDS, 0);
  return {
    back: [{ marks: [fillOutlines([space.warpSymmetric(CAP)], 'cap')] }],
    front: [{ marks: [fillOutlines([band], 'headband'), fillOutlines(folds, 'clothFold', 0.3)] }],
  };
}
