import type { ChartShape } from '../domain/geometry/faceChart/chartTypes';

/** The headset's face is a neutral clay model, because the stream carries no skin tone. */
export const viewerColours = {
  clay: '#B8A59D',
  keyLight: '#FFF6EE',
  skyLight: '#FFFFFF',
  groundLight: '#8C7885',
} as const;

/** The face chart's eyes, brows and lips on that model. A paint that is not listed is not drawn. */
export const clayFeatureColours: Partial<Record<ChartShape['paint'], string>> = {
  enamel: '#E4DBD6',
  iris: '#6B5651',
  lash: '#2A1F20',
  glint: '#FFFFFF',
  crease: '#6B5651',
  hair: '#5A4744',
  hairDark: '#3D2F2F',
  upperLip: '#977370',
  lowerLip: '#A8837F',
  mouth: '#33221F',
};
