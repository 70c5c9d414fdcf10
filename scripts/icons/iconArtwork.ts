import { colours } from '../../src/config/theme';

// Paths are centred on the origin of a 1024-unit square.
const FACE =
  'M0-356C166-356 272-238 272-66C272 62 244 170 178 254C126 320 62 364 0 364' +
  'C-62 364-126 320-178 254C-244 170-272 62-272-66C-272-238-166-356 0-356Z';
/** Everything left of the shadow's edge, which follows the brow, the nose and the chin. */
const LIT_AREA =
  'M-400-400H40C160-330 216-230 224-112C180-156 112-160 70-124C22-84 32-6 56 62' +
  'C68 96 36 112 0 118V240C30 274 36 330 6 400H-400Z';
const BROW = 'M-66-122C-110-160-180-156-224-112C-176-138-116-134-70-104C-62-100-60-116-66-122Z';
const EYE = 'M-212-52C-172-20-116-16-74-46C-98 8-182 10-212-52Z';
const LIPS =
  'M-92 186C-60 182-42 160-22 160C-12 160-6 166 0 169C6 166 12 160 22 160C42 160 60 182 92 186' +
  'C64 222 38 240 0 240C-38 240-64 222-92 186Z';
const SHADE_COLOURS = ['#32141F', '#5A2233'];
const HIGHLIGHT_COLOUR = '#FFE3D6';

const FEATURES = `
  <path d="${BROW}${EYE}${LIPS}"/>
  <path d="${EYE}" transform="scale(-1 1)"/>`;

const DEFINITIONS = `
  <linearGradient id="accent" gradientUnits="userSpaceOnUse" x1="-200" y1="-280" x2="90" y2="330">
    <stop stop-color="${colours.accent}"/><stop offset="1" stop-color="${colours.accentEnd}"/>
  </linearGradient>
  <linearGradient id="shade" gradientUnits="userSpaceOnUse" x1="20" y1="0" x2="272" y2="0">
    <stop stop-color="${SHADE_COLOURS[0]}"/><stop offset="1" stop-color="${SHADE_COLOURS[1]}"/>
  </linearGradient>
  <radialGradient id="highlight" gradientUnits="userSpaceOnUse" cx="-130" cy="-240" r="330">
    <stop stop-color="${HIGHLIGHT_COLOUR}" stop-opacity="0.4"/>
    <stop offset="1" stop-color="${HIGHLIGHT_COLOUR}" stop-opacity="0"/>
  </radialGradient>
  <clipPath id="litArea"><path d="${LIT_AREA}"/></clipPath>
  <mask id="light">
    <g fill="white"><path d="${LIT_AREA}"/>${FEATURES}</g>
    <g fill="black" clip-path="url(#litArea)">${FEATURES}</g>
  </mask>`;

const COLOUR_FACE = `
  <path d="${FACE}" fill="url(#shade)"/>
  <g mask="url(#light)">
    <path d="${FACE}" fill="url(#accent)"/><path d="${FACE}" fill="url(#highlight)"/>
  </g>`;

const MONOCHROME_FACE = `
  <path d="${FACE}" fill="white" fill-opacity="0.28"/>
  <path d="${FACE}" fill="white" mask="url(#light)"/>`;

export interface IconStyle {
  /** At 1, the face spans 70% of the height. */
  faceScale: number;
  /** Corner radius of the background as a fraction of the size; absent for no background. */
  backgroundRadius?: number;
  isMonochrome?: boolean;
}

/** Returns the app's mark, a face lit from one side, as an SVG document that fills its viewport. */
export function buildIconSvg({ faceScale, backgroundRadius, isMonochrome }: IconStyle): string {
  const background =
    backgroundRadius === undefined
      ? ''
      : `<rect x="-512" y="-512" width="1024" height="1024" rx="${backgroundRadius * 1024}"
          fill="${colours.screen}"/>`;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-512 -512 1024 1024">
    <defs>${DEFINITIONS}</defs>${background}
    <g transform="scale(${faceScale})">${isMonochrome ? MONOCHROME_FACE : COLOUR_FACE}</g>
  </svg>`;
}
