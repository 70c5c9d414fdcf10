import { memo, useMemo, type ReactElement } from 'react';
import { G, Path, type PathProps } from 'react-native-svg';
import { colours, legendColours, opacities } from '../../config/theme';
import { buildPatchBands } from '../../domain/geometry/patchPaths';
import { PATH_UNIT_TRANSFORM, UNITS_PER_POINT } from '../../domain/geometry/pathUnits';
import { groupPatches, type PatchGroup } from '../../domain/geometry/planGroups';
import type { ProjectedMesh } from '../../domain/geometry/projectedMesh';
import type { Guidance } from '../../domain/guidance/guidanceSchema';

interface PatchLayerProps {
  mesh: ProjectedMesh;
  guidance: readonly Guidance[];
  selectedIds?: readonly string[];
}

const BAND_OPACITY = 0.22;
const MINT_OPACITY = 0.18;
const MINT_DASHES = [3 * UNITS_PER_POINT, 3 * UNITS_PER_POINT];

function getFillProps({ colour, emphasis, items }: PatchGroup): PathProps {
  const opacity = colour === 'mint' ? MINT_OPACITY : BAND_OPACITY;
  return {
    fill: legendColours[colour],
    fillOpacity: emphasis === 'dimmed' ? BAND_OPACITY * opacities.dimmed : opacity,
    // A single item may have holes; the outer bands of neighbouring items may overlap.
    fillRule: items.length === 1 ? 'evenodd' : 'nonzero',
  };
}

function getOutlineProps({ colour, emphasis }: PatchGroup): PathProps {
  const isSelected = emphasis === 'selected';
  return {
    testID: `patch-${colour}-${emphasis}`,
    stroke: isSelected ? colours.line : legendColours[colour],
    strokeOpacity: emphasis === 'dimmed' ? opacities.dimmed : 0.95,
    strokeWidth: (isSelected ? 1.6 : 0.9) * UNITS_PER_POINT,
    strokeDasharray: colour === 'mint' ? MINT_DASHES : undefined,
  };
}

/** Soft-edged colour patches: nested translucent fills, with an outline on the outermost. */
export const PatchLayer = memo(({ mesh, guidance, selectedIds }: PatchLayerProps): ReactElement => {
  const groups = useMemo(
    () =>
      groupPatches(guidance, selectedIds ?? []).map(group => {
        const innerProps = getFillProps(group);
        return { ...group, innerProps, outerProps: { ...innerProps, ...getOutlineProps(group) } };
      }),
    [guidance, selectedIds],
  );
  return (
    <G testID="patches" transform={PATH_UNIT_TRANSFORM}>
      {groups.map(({ key, items, innerProps, outerProps }) =>
        buildPatchBands(mesh, items).map((path, bandIndex, { length }) => (
          <Path
            key={`${key}-${bandIndex}`}
            d={path}
            {...(bandIndex === length - 1 ? outerProps : innerProps)}
          />
        )),
      )}
    </G>
  );
});
