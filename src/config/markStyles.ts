import { colord } from 'colord';
import { hasSoftEdge } from '../domain/geometry/patchOutline';
import { UNITS_PER_POINT } from '../domain/geometry/pathUnits';
import type { PatchGroup } from '../domain/geometry/planGroups';
import { colours, legendColours, opacities } from './theme';

/** The style of every band of a patch, as SVG attributes. */
interface PatchFill {
  fill: string;
  fillOpacity: number;
  fillRule: 'evenodd' | 'nonzero';
}

/** The outline of a patch's outermost band, as SVG attributes in path units. */
interface PatchStroke {
  stroke: string;
  strokeOpacity: number;
  strokeWidth: number;
  strokeDasharray: number[] | undefined;
}

/** The dark edge of a line on the face. `width` is added to the line's, in points. */
export const LINE_HALO = { width: 1.5, opacity: 0.45 } as const;

/** In points, at a `markScale` of 1. */
export const ARROW_WIDTH = 1.6;

const BAND_OPACITY = 0.22;
const LIP_OPACITY = 0.52;
const MINT_OPACITY = 0.2;
/** The legend's mint is as bright as light skin, so its outline is darker. */
const MINT_OUTLINE_COLOUR = colord(legendColours.mint).darken(0.22).toHex();
const MINT_DASHES = [3 * UNITS_PER_POINT, 3 * UNITS_PER_POINT];

export function getPatchFill({ colour, emphasis, items }: PatchGroup): PatchFill {
  const crispOpacity = colour === 'mint' ? MINT_OPACITY : LIP_OPACITY;
  const opacity = hasSoftEdge(items) ? BAND_OPACITY : crispOpacity;
  return {
    fill: legendColours[colour],
    fillOpacity: emphasis === 'dimmed' ? opacity * opacities.dimmed : opacity,
    // A single item may have holes; the outer bands of neighbouring items may overlap.
    fillRule: items.length === 1 ? 'evenodd' : 'nonzero',
  };
}

export function getPatchStroke({ colour, emphasis }: PatchGroup): PatchStroke {
  const isSelected = emphasis === 'selected';
  const outlineColour = colour === 'mint' ? MINT_OUTLINE_COLOUR : legendColours[colour];
  return {
    stroke: isSelected ? colours.line : outlineColour,
    strokeOpacity: emphasis === 'dimmed' ? opacities.dimmed : 0.95,
    strokeWidth: (isSelected ? 1.6 : 0.9) * UNITS_PER_POINT,
    strokeDasharray: colour === 'mint' ? MINT_DASHES : undefined,
  };
}
