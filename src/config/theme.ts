import type { LegendColour } from '../domain/guidance/guidanceSchema';
import type { SkinTone } from '../domain/settings/skinTone';

export const colours = {
  screen: '#131313',
  sheet: '#1A1A1A',
  raised: '#242424',
  card: 'rgba(255, 255, 255, 0.06)',
  control: 'rgba(255, 255, 255, 0.12)',
  divider: 'rgba(255, 255, 255, 0.08)',
  track: 'rgba(255, 255, 255, 0.24)',
  /** Background of a control over the camera; keeps 4.5:1 text contrast on a white picture. */
  floating: 'rgba(22, 22, 22, 0.84)',
  /** Dims the screen behind a modal sheet. */
  scrim: 'rgba(0, 0, 0, 0.6)',
  transparent: 'transparent',
  text: '#FFFFFF',
  textSecondary: 'rgba(255, 255, 255, 0.68)',
  /** Text on the accent gradient, on a legend colour or on `selected`. */
  textInverse: '#1A0B10',
  selected: '#FFFFFF',
  accent: '#FF6B9D',
  accentEnd: '#FF6B35',
  success: '#4CD97B',
  warning: '#FFB340',
  danger: '#FF8A80',
  /** Lines drawn on the face, and the halo that separates them from light skin. */
  line: '#FFFFFF',
  halo: '#140C10',
  /** Radial backdrop behind a face chart. */
  stageCentre: '#4A3847',
  stageEdge: '#1E1A22',
  thumbnail: '#221C22',
  thumbnailOutline: '#FF8FB8',
} as const;

export const legendColours: Record<LegendColour, string> = {
  gold: '#FFC94D',
  blue: '#4C8DFF',
  rose: '#FF8FB8',
  warmRed: '#FF5340',
  mint: '#6FE8BE',
  violet: '#B98CFF',
  cyan: '#2DE2FF',
};

/** Legend colours for text; blue and warm red are lightened to reach 4.5:1 on a selected row. */
export const legendTextColours: Record<LegendColour, string> = {
  ...legendColours,
  blue: '#7FAEFF',
  warmRed: '#FF8B7D',
};

export const skinColours: Record<SkinTone, string> = {
  light: '#F1CDB4',
  medium: '#D2A07C',
  tan: '#A9714B',
  deep: '#6F452E',
  veryDeep: '#43291D',
};

export const fonts = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
} as const;

export const typography = {
  display: { fontFamily: fonts.bold, fontSize: 34, lineHeight: 40 },
  title: { fontFamily: fonts.bold, fontSize: 26, lineHeight: 32 },
  heading: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 26 },
  button: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22 },
  subheading: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 22 },
  lead: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 20 },
  body: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
  captionStrong: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16 },
} as const;

/** Limit of the system text scale for icon captions in bars of fixed width. */
export const COMPACT_FONT_SCALE = 1.4;

export const radii = { card: 16, dialog: 20, sheet: 24, round: 999 } as const;

export const sizes = {
  touchTarget: 44,
  largeButton: 52,
  tabBar: 64,
  screenMargin: 16,
  sidePanel: 400,
  dialog: 400,
  /** Maximum width of a column of text or controls on a tablet. */
  readableWidth: 560,
} as const;

export const shadows = { floating: '0 8px 24px rgba(0, 0, 0, 0.45)' } as const;

export const opacities = { pressed: 0.7, disabled: 0.4, dimmed: 0.3 } as const;

export const durationsMs = { short: 150, standard: 220, long: 250 } as const;
