import type { ChartSpace, SpotDefinition } from './chartSpace';
import type { ChartGroup } from './chartTypes';
import { fillOutlines, formatOutlines, taperSegment } from './curves';

const FORM_SPOTS: SpotDefinition[] = [
  ['crease', 0.42, 36, -85, 56, 11, 22], // Hairline
  ['shadow', 0.68, 73, -38, 24, 48, -10], // Temple
  ['shadow', 0.66, 67, 30, 27, 54, 18], // Side of the cheek
  ['shadow', 0.5, 38, 77, 38, 13, -33], // Underside of the jaw
  ['light', 0.6, 0, -60, 50, 28], // Forehead
  ['flush', 0.2, 42, 9, 30, 26], // Cheek
  ['light', 0.6, 36, -5, 25, 14, -14], // Cheekbone
  ['light', 0.5, 0, 65, 22, 14], // Chin
  ['shadow', 0.5, 31, -28.5, 23, 11, 4], // Eye socket
  ['shadow', 0.6, 14, -27, 9, 16, 12], // Inner corner of the socket
  ['shadow', 0.28, 29, -17.5, 16, 4.5, 6], // Lower lid
  ['shadow', 0.62, 0, 50, 20, 8], // Under the lower lip
  ['shadow', 0.42, 25.6, 38.4, 7, 4.4, -42], // Corner of the mouth
  ['light', 0.4, 0, 28, 17, 6], // Above the upper lip
  ['shadow', 0.26, 0, 27, 4.4, 8], // Philtrum
];

const NOSE_SPOTS: SpotDefinition[] = [
  ['shadow', 0.44, 10.5, -7, 8, 26, -8], // Side wall
  ['shadow', 0.45, 16.6, 10.5, 5.5, 9], // Beside the wing
  ['flush', 0.25, 0, 7, 14, 10], // Tip
  ['shadow', 1, 0, 15.2, 19, 6.8], // Underside
  ['light', 0.45, 12.3, 7.6, 4.4, 4.6], // Wing
  ['light', 0.8, 0, -13, 5.6, 27], // Bridge
  ['light', 0.6, 0, 4.5, 8.5, 7.5], // Tip
  ['crease', 0.7, 8.8, 13.4, 6.4, 3.4, -8], // Round the nostril
];

const NOSTRIL = [5, 14.7, 6.4, 12, 10.6, 11, 12, 12.9, 12.6, 14.8, 8.2, 14.2, 5, 14.7];
const NOSE_WING = [14.6, 3.4, 18.2, 8, 18.4, 15.4, 11.6, 15.9];
const MOUTH_CORNER = [21, 39, 23.4, 39.3, 25, 39, 26, 38.2];
const NOSE_BASE = [-6.5, 14.2, -3, 17.4, 3, 17.4, 6.5, 14.2];

/** Returns the face's skin, modelled with soft light and shade, and the nose. */
export function buildSkin(space: ChartSpace): ChartGroup[] {
  const path = formatOutlines([space.silhouette]);
  const noseLines = [...space.warpPair(NOSE_WING), space.warpCurve(NOSE_BASE)];
  return [
    {
      clipPath: path,
      marks: [
        { path, paint: 'face', opacity: 1 },
        ...space.warpSpots([...FORM_SPOTS, ...NOSE_SPOTS]),
        fillOutlines(
          noseLines.map(line => taperSegment(line, 0.6)),
          'crease',
          0.3,
        ),
        fillOutlines(space.warpPair(NOSTRIL), 'crease', 0.8),
        fillOutlines(space.warpPair(taperSegment(MOUTH_CORNER, 0.6)), 'crease', 0.6),
      ],
    },
    // Covers the pale fringe that antialiasing leaves along a clip.
    { marks: [{ path, paint: 'shadow', opacity: 0.7, strokeWidth: 0.35 }] },
  ];
}
